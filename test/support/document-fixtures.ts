import { buffer } from 'node:stream/consumers';

import { Document, Header, Packer, Paragraph, Table, TableCell, TableRow } from 'docx';
import { unzipSync, zipSync } from 'fflate';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';

export function createPdf(drawContent = (pdf) => pdf.text('Sam Rivera, barista'), options = {}) {
  const pdf = new PdfDocument(options);
  drawContent(pdf);
  pdf.end();
  return buffer(pdf);
}

export function createDocx(children = [new Paragraph('Sam Rivera, barista')], headerText = '') {
  const headers = { default: new Header({ children: [new Paragraph(headerText)] }) };
  return Packer.toBuffer(new Document({ sections: [{ headers, children }] }));
}

/** Each cell is a list of paragraph texts. */
export function createDocxTable(rows) {
  const createCell = (lines) => new TableCell({ children: lines.map((line) => new Paragraph(line)) });
  return new Table({ rows: rows.map((cells) => new TableRow({ children: cells.map(createCell) })) });
}

/** A résumé template's two columns: contact details with a 35-character email address, beside the work history. */
export function createLayoutTableDocx() {
  const contactLines = ['Contact', 'alexandria.villanueva94@example.com', 'Denver, CO'];
  const historyLines = [
    'Experience',
    'Shift lead, Larkspur Coffee',
    'Responsibilities included opening, ordering stock and training six new baristas.',
  ];
  return createDocx([createDocxTable([[contactLines, historyLines]])]);
}

/** Returns `text` in each Unicode encoding that Notepad saves. */
export function encodeTextFiles(text) {
  return {
    'UTF-8': Buffer.from(text),
    'UTF-8 with BOM': Buffer.from(`\ufeff${text}`),
    'UTF-16 LE': Buffer.from(`\ufeff${text}`, 'utf16le'),
    'UTF-16 BE': Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  };
}

/** Rewrites parts of a DOCX file. Each function receives the part's text. */
export function editDocxParts(content, editorsByName) {
  const parts = unzipSync(content);
  for (const [name, editText] of Object.entries(editorsByName))
    parts[name] = Buffer.from(editText(Buffer.from(parts[name] ?? []).toString()));
  return Buffer.from(zipSync(parts, { level: 1 }));
}

export function createPhoto() {
  return sharp({ create: { width: 1200, height: 1600, channels: 3, background: 'beige' } })
    .jpeg()
    .toBuffer();
}

const SECTOR_BYTES = 512;
const STREAM_SECTOR_COUNT = 8;
const END_OF_CHAIN = -2;

/**
 * Returns a minimal Word 97 compound file: a header, the allocation table in sector 0, the directory in
 * sector 1, then the WordDocument and 0Table streams. `isCyclic` links sector 3 back to sector 2.
 */
export function createLegacyDoc(text, { isCyclic = false } = {}) {
  const file = Buffer.alloc(SECTOR_BYTES * (3 + 2 * STREAM_SECTOR_COUNT));
  const getSector = (sectorIndex) => file.subarray((sectorIndex + 1) * SECTOR_BYTES);

  file.write('d0cf11e0a1b11ae1', 'hex');
  file.write('3e000300feff09000600', 24, 'hex');
  [1, 1, 0, 4096, END_OF_CHAIN, 0, END_OF_CHAIN].forEach((value, index) => file.writeInt32LE(value, 44 + index * 4));
  file.fill(0xff, 80, 2 * SECTOR_BYTES);

  const tableSectorIndex = 2 + STREAM_SECTOR_COUNT;
  for (let index = 0; index < tableSectorIndex + STREAM_SECTOR_COUNT; index += 1) {
    const isChainEnd = index === 0 || index % STREAM_SECTOR_COUNT === 1;
    getSector(0).writeInt32LE(isChainEnd ? END_OF_CHAIN : index + 1, index * 4);
  }
  if (isCyclic) getSector(0).writeInt32LE(2, 3 * 4);

  const entries = [
    { name: 'Root Entry', type: 5, links: [-1, -1, 1], sectorIndex: END_OF_CHAIN },
    { name: 'WordDocument', type: 2, links: [2, -1, -1], sectorIndex: 2 },
    { name: '0Table', type: 2, links: [-1, -1, -1], sectorIndex: tableSectorIndex },
  ];
  entries.forEach(({ name, type, links, sectorIndex }, entryIndex) => {
    const entry = getSector(1).subarray(entryIndex * 128);
    entry.writeUInt16LE(entry.write(name, 'utf16le') + 2, 64);
    entry.writeUInt8(type, 66);
    links.forEach((link, index) => entry.writeInt32LE(link, 68 + index * 4));
    entry.writeInt32LE(sectorIndex, 116);
    entry.writeInt32LE(sectorIndex < 0 ? 0 : STREAM_SECTOR_COUNT * SECTOR_BYTES, 120);
  });

  const textOffset = 1024;
  const wordStream = getSector(2);
  wordStream.writeUInt16LE(0xa5ec);
  wordStream.writeUInt32LE(text.length, 0x4c);
  wordStream.write(text, textOffset, 'utf16le');

  // A piece table with one UTF-16 piece.
  const tableStream = getSector(tableSectorIndex);
  tableStream.write('0210', 'hex');
  tableStream.writeUInt32LE(text.length, 9);
  tableStream.writeUInt32LE(textOffset, 15);
  return file;
}
