/**
 * Scales the text within `locator` as a phone's font size setting does. react-native-web leaves
 * `maxFontSizeMultiplier` and `allowFontScaling` out of the DOM, so they are read from each element's React fiber.
 */
export function emulateFontScale(locator, fontScale) {
  return locator.evaluate((root, requestedScale) => {
    function getTextScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(requestedScale, maxFontSizeMultiplier);
      }
      return requestedScale;
    }

    // Nested text inherits its size, so every size is read before any is written.
    const textSizes = [...root.querySelectorAll('body [dir], body [dir] span')].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of textSizes) {
      const textScale = getTextScale(element);
      element.style.fontSize = `calc(${fontSize} * ${textScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${textScale})`;
    }
  }, fontScale);
}

/**
 * Describes each visible text that extends past the window or its own container, overlaps other text, or is so narrow
 * that a short word breaks. Text that may end in an ellipsis is skipped.
 */
export function listTextLayoutDefects(locator) {
  return locator.evaluate((root) => {
    const tolerancePx = 2;
    const defects = new Set();
    const lines = [];

    function listTextRects(node, startOffset = 0, endOffset = node.length) {
      const range = new Range();
      range.setStart(node, startOffset);
      range.setEnd(node, endOffset);
      return [...range.getClientRects()].filter(({ width }) => width > 0);
    }

    /** Returns the nearest ancestor that scrolls `element`, and the boxes between the two. */
    function inspectContainers(element) {
      const boxes = [];
      for (let ancestor = element; ancestor !== root.parentElement; ancestor = ancestor.parentElement) {
        const { display, overflowX, overflowY, textOverflow } = getComputedStyle(ancestor);
        if (textOverflow === 'ellipsis') return { boxes, isTruncatable: true };
        if (overflowX === 'auto' || overflowY === 'auto') return { boxes, scroller: ancestor };
        if (display !== 'inline' && display !== 'contents') boxes.push(ancestor.getBoundingClientRect());
      }
      return { boxes };
    }

    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      if (!element.checkVisibility() || element.closest('[aria-hidden="true"], textarea')) continue;
      const { boxes, scroller, isTruncatable } = inspectContainers(element);
      const isScreenReaderOnly = boxes.some(({ width, height }) => width === 1 && height === 1);
      if (isTruncatable || isScreenReaderOnly) continue;

      for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
        const rects = listTextRects(node, index, index + word.length);
        if (rects.length > 1 && /^[\p{L}\p{N}$.,]{1,10}$/u.test(word))
          defects.add(`broken word "${word}": ${node.data}`);
        for (const { left, right, top, height } of rects) {
          // A font's ascent and descent exceed its line height, so only the middle half of a line counts.
          const line = { node, scroller, left, right, top: top + height / 4, bottom: top + (height * 3) / 4 };
          const isOutside = (box) =>
            Math.max(box.left - left, right - box.right, box.top - line.top, line.bottom - box.bottom) > tolerancePx;
          if (boxes.some(isOutside)) defects.add(`overflow: ${node.data}`);
          const overlappedLine = lines.find(
            (other) =>
              other.scroller === scroller &&
              Math.min(right, other.right) - Math.max(left, other.left) > tolerancePx &&
              Math.min(line.bottom, other.bottom) - Math.max(line.top, other.top) > tolerancePx,
          );
          if (overlappedLine) defects.add(`overlap: ${overlappedLine.node.data} and ${node.data}`);
          lines.push(line);
        }
      }
    }
    return [...defects];
  });
}
