/** @param {string} text */
export function createParagraphs(text) {
  const fragment = document.createDocumentFragment();
  for (const line of text.split(/[\r\n]/)) {
    if (line.trim()) fragment.append(Object.assign(document.createElement('p'), { textContent: line.trim() }));
  }
  return fragment;
}

/**
 * Shows content that reflows to the width of the screen. Throws when there is nothing to show.
 * @param {DocumentFragment} content
 */
export function appendSheet(content) {
  if (!content.textContent?.trim() && !content.querySelector('img')) throw new Error('content has no text or image');
  for (const block of content.children) block.setAttribute('dir', 'auto');
  const sheet = Object.assign(document.createElement('article'), { className: 'sheet' });
  sheet.append(content);
  return document.body.appendChild(sheet);
}
