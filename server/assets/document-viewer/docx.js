import DOMPurify from '../dompurify/purify.es.mjs';
import { appendSheet, createParagraphs } from './sheet.js';

const CONVERSION_TIMEOUT_MS = 20_000;
// A cell with more than either of these leaves its neighbors no room at phone width.
const MAX_GRID_CELL_LENGTH = 80;
const LONG_WORD_PATTERN = /\S{25}/;

const SANITIZER_OPTIONS = {
  ALLOWED_TAGS: 'h1 h2 h3 h4 h5 h6 p br strong em u s sub sup a img ul ol li table thead tbody tr th td'.split(' '),
  ALLOWED_ATTR: ['href', 'src', 'alt', 'colspan', 'rowspan'],
  ADD_URI_SAFE_ATTR: ['colspan', 'rowspan'],
  // DOMPurify also admits data: URLs on images.
  ALLOWED_URI_REGEXP: /^(?:https?|mailto|tel):/i,
};

/**
 * Converts in a worker, which can be terminated when a file expands without bound.
 * @param {ArrayBuffer} content
 * @returns {Promise<{ html: string, headerParts: string[], footerParts: string[] }>}
 */
function convertInWorker(content) {
  const worker = new Worker(new URL('docx-worker.js', import.meta.url));
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data }) => (data === null ? reject(new Error('content is not a DOCX file')) : resolve(data));
    worker.onerror = reject;
    worker.postMessage(content, [content]);
    setTimeout(() => reject(new Error(`Conversion exceeded ${CONVERSION_TIMEOUT_MS} ms`)), CONVERSION_TIMEOUT_MS);
  }).finally(() => worker.terminate());
}

/**
 * Returns the distinct lines of header or footer parts, without page numbers.
 * @param {string[]} xmlParts
 */
function createMarginParagraphs(xmlParts) {
  const lines = xmlParts
    .flatMap((xml) => [...new DOMParser().parseFromString(xml, 'text/xml').querySelectorAll('p')])
    .filter((paragraph) => !paragraph.querySelector('p'))
    .map((paragraph) => [...paragraph.querySelectorAll('t, r > tab, br')].map((run) => run.textContent || ' ').join(''))
    .filter((line) => !/^(page )?\d{0,3}( of \d+)?$/i.test(line.trim()));
  return createParagraphs([...new Set(lines)].join('\n'));
}

/**
 * Résumé templates use a table to put whole sections side by side.
 * @param {HTMLTableElement} table
 */
function isLayoutTable(table) {
  /** @param {string} selector */
  const listTexts = (selector) => [...table.querySelectorAll(selector)].map((element) => element.textContent ?? '');
  return (
    listTexts('td, th').some((text) => text.length > MAX_GRID_CELL_LENGTH) ||
    listTexts('p').some((text) => LONG_WORD_PATTERN.test(text))
  );
}

/** @param {ArrayBuffer} content */
export async function renderDocx(content) {
  const { html, headerParts, footerParts } = await convertInWorker(content);
  const body = DOMPurify.sanitize(html, { ...SANITIZER_OPTIONS, RETURN_DOM_FRAGMENT: true });
  for (const table of body?.querySelectorAll('table') ?? []) table.classList.toggle('layout', isLayoutTable(table));
  const fragment = createMarginParagraphs(headerParts);
  fragment.append(body ?? '', createMarginParagraphs(footerParts));
  appendSheet(fragment);
}
