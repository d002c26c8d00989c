/** @typedef {{ str: string, transform: number[], width: number, height: number, hasEOL: boolean }} TextItem */
/** @typedef {{ text: string, fontSize: number, right: number }} TextLine */

const HEADING_SIZE_RATIO = 1.15;
// A line that ends beyond this fraction of the page's text width was probably wrapped, not ended.
const WRAPPED_LINE_RATIO = 0.7;

/** @param {TextItem[]} items */
function groupLines(items) {
  /** @type {TextLine[]} */
  const lines = [];
  let line = { text: '', fontSize: 0, right: 0 };
  for (const { str, transform, width, height, hasEOL } of items) {
    // Icon fonts and Word's bullets use private-use code points, which no other font has.
    line.text += str.replace(/\p{Co}/gu, '•');
    line.fontSize = Math.max(line.fontSize, height);
    if (str.trim()) line.right = (transform[4] ?? 0) + width;
    if (!hasEOL) continue;
    lines.push(line);
    line = { text: '', fontSize: 0, right: 0 };
  }
  return [...lines, line].filter(({ text }) => text.trim());
}

/**
 * Converts positioned text to headings and paragraphs, in the order of the file.
 * @param {TextItem[][]} itemsByPage
 */
export function reflowText(itemsByPage) {
  const lines = itemsByPage.flatMap(groupLines);
  const fontSizes = lines.map((line) => line.fontSize).sort((first, second) => first - second);
  const medianFontSize = fontSizes[Math.floor((fontSizes.length - 1) / 2)] ?? 0;
  const maxRight = lines.reduce((right, line) => Math.max(right, line.right), 0);

  const fragment = document.createDocumentFragment();
  let isAfterWrap = false;
  for (const { text, fontSize, right } of lines) {
    if (isAfterWrap && /^\p{Ll}/u.test(text)) {
      const paragraph = fragment.lastElementChild;
      paragraph?.append(/[-\u00ad]$/.test(paragraph.textContent ?? '') ? '' : ' ', text);
    } else {
      const tagName = fontSize > medianFontSize * HEADING_SIZE_RATIO ? 'h2' : 'p';
      fragment.append(Object.assign(document.createElement(tagName), { textContent: text }));
    }
    isAfterWrap = right > maxRight * WRAPPED_LINE_RATIO;
  }
  return fragment;
}
