// Reads a file from standard input and writes its text to standard output. The argument is `pdf` or `word`. A worker
// thread parses it while the main thread watches resident memory, because a heap limit does not cover buffers.
import { Buffer } from 'node:buffer';
import process from 'node:process';
import { fileURLToPath } from 'node:url';
import { isMainThread, Worker, workerData } from 'node:worker_threads';

const MAX_RESIDENT_BYTES = 256 * 1024 * 1024;
const MEMORY_CHECK_INTERVAL_MS = 10;
const MAX_PDF_PAGES = 10;

/** @param {Buffer} content */
async function extractPdfText(content) {
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({
    data: new Uint8Array(content),
    cMapUrl: fileURLToPath(new URL('cmaps/', import.meta.resolve('pdfjs-dist/package.json'))),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  let text = '';
  for (let pageNumber = 1; pageNumber <= Math.min(pdf.numPages, MAX_PDF_PAGES); pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    text += `${items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('')}\n`;
  }
  return text;
}

/** @param {Buffer} content */
async function extractWordText(content) {
  const { default: WordExtractor } = await import('word-extractor');
  const wordDocument = await new WordExtractor().extract(content);
  // A résumé often has the name and contact details in a header or a text box.
  return [
    wordDocument.getHeaders({ includeFooters: false }),
    wordDocument.getBody(),
    wordDocument.getTextboxes(),
    wordDocument.getFootnotes(),
    wordDocument.getEndnotes(),
    wordDocument.getFooters(),
  ].join('\n');
}

/** Returns shared memory, which reaches the worker without a copy. */
async function readStandardInput() {
  const chunks = await process.stdin.toArray();
  const content = Buffer.from(new SharedArrayBuffer(chunks.reduce((sum, chunk) => sum + chunk.length, 0)));
  let offset = 0;
  for (const chunk of chunks) offset += chunk.copy(content, offset);
  return content.buffer;
}

function enforceMemoryLimit() {
  if (process.memoryUsage.rss() > MAX_RESIDENT_BYTES) process.kill(process.pid, 'SIGKILL');
}

if (isMainThread) {
  new Worker(new URL(import.meta.url), { argv: process.argv.slice(2), workerData: await readStandardInput() });
  setInterval(enforceMemoryLimit, MEMORY_CHECK_INTERVAL_MS).unref();
} else {
  const extractText = process.argv[2] === 'pdf' ? extractPdfText : extractWordText;
  process.stdout.write(await extractText(Buffer.from(workerData)));
}
