/* global importScripts, fflate, mammoth */
importScripts('../fflate/umd/index.js', '../mammoth/mammoth.browser.min.js');

const MAX_EXPANDED_BYTES = 64 * 1024 * 1024;
const STYLE_MAP = ["p[style-name='Title'] => h1:fresh", "p[style-name='Subtitle'] => h2:fresh", 'u => u'];

/**
 * Returns the XML of each part whose name matches. Throws when the archive expands beyond the limit.
 * @param {ArrayBuffer} arrayBuffer
 * @param {RegExp} namePattern
 */
function readParts(arrayBuffer, namePattern) {
  let byteCount = 0;
  const parts = fflate.unzipSync(new Uint8Array(arrayBuffer), {
    filter({ name, originalSize }) {
      byteCount += originalSize;
      if (byteCount > MAX_EXPANDED_BYTES) throw new Error(`byteCount ${byteCount} exceeds ${MAX_EXPANDED_BYTES}`);
      return namePattern.test(name);
    },
  });
  return Object.values(parts).map((part) => fflate.strFromU8(part));
}

/** @param {ArrayBuffer} arrayBuffer */
async function convertDocument(arrayBuffer) {
  // mammoth omits headers and footers, where a résumé often has the name and contact details.
  const headerParts = readParts(arrayBuffer, /^word\/header\d*\.xml$/);
  const footerParts = readParts(arrayBuffer, /^word\/footer\d*\.xml$/);
  const result = await mammoth.convertToHtml({ arrayBuffer }, { styleMap: STYLE_MAP, includeEmbeddedStyleMap: false });
  return { html: result.value, headerParts, footerParts };
}

addEventListener('message', ({ data }) => convertDocument(data).then(postMessage, () => postMessage(null)));
