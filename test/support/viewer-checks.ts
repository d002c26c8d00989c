// These run in the viewer page, so they use nothing outside their own bodies.

export function hasDarkPixel(canvas) {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return data.some((value, index) => index % 4 === 0 && value < 128 && data[index + 3] === 255);
}

/** Returns the words of `sheet` that are split across lines or extend beyond the screen. */
export function listUnreadableWords(sheet) {
  const words = [];
  const walker = document.createTreeWalker(sheet, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    for (const { 0: word, index } of walker.currentNode.data.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      const rectangles = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (rectangles.length !== 1 || rectangles[0].right > innerWidth) words.push(word);
    }
  }
  return words;
}
