import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { crc32, createDeflate, createInflate } from 'node:zlib';

const SIGNATURE_BYTES = 8;
/** The length, the type and the checksum. */
const CHUNK_FRAME_BYTES = 12;
const CHANNEL_COUNTS_BY_COLOR_TYPE = [1, 0, 3, 1, 2, 0, 4];

interface Pass {
  firstX: number;
  firstY: number;
  stepX: number;
  stepY: number;
}

const EARLIER_PASSES: Pass[] = [
  { firstX: 0, firstY: 0, stepX: 8, stepY: 8 },
  { firstX: 4, firstY: 0, stepX: 8, stepY: 8 },
  { firstX: 0, firstY: 4, stepX: 4, stepY: 8 },
  { firstX: 2, firstY: 0, stepX: 4, stepY: 4 },
  { firstX: 0, firstY: 2, stepX: 2, stepY: 4 },
];
const SIXTH_PASS: Pass = { firstX: 1, firstY: 0, stepX: 2, stepY: 2 };

function measurePass(header: Buffer, { firstX, firstY, stepX, stepY }: Pass) {
  const width = Math.ceil((header.readUInt32BE(0) - firstX) / stepX);
  const height = Math.ceil((header.readUInt32BE(4) - firstY) / stepY);
  const bitsPerPixel = header.readUInt8(8) * (CHANNEL_COUNTS_BY_COLOR_TYPE[header.readUInt8(9)] ?? 0);
  // Each row starts with the type of its filter.
  return { width, height, byteCount: width > 0 ? height * (1 + Math.ceil((width * bitsPerPixel) / 8)) : 0 };
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.alloc(data.length + CHUNK_FRAME_BYTES);
  chunk.writeUInt32BE(data.length);
  chunk.write(type, 4);
  data.copy(chunk, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** The header chunk is the first, and the data chunks are consecutive. */
function splitPng(content: Buffer) {
  const headerEnd = SIGNATURE_BYTES + CHUNK_FRAME_BYTES + content.readUInt32BE(SIGNATURE_BYTES);
  const getChunkType = (offset: number) => content.toString('latin1', offset + 4, offset + 8);
  const getChunkEnd = (offset: number) => offset + CHUNK_FRAME_BYTES + content.readUInt32BE(offset);

  let offset = headerEnd;
  while (getChunkType(offset) !== 'IDAT') offset = getChunkEnd(offset);
  const leadingChunks = content.subarray(headerEnd, offset);
  const data = Buffer.allocUnsafe(content.length);
  let byteCount = 0;
  for (; getChunkType(offset) === 'IDAT'; offset = getChunkEnd(offset))
    byteCount += content.copy(data, byteCount, offset + 8, getChunkEnd(offset) - 4);

  return {
    header: Buffer.from(content.subarray(SIGNATURE_BYTES + 8, headerEnd - 4)),
    leadingChunks,
    compressedRows: data.subarray(0, byteCount),
    trailingChunks: content.subarray(offset),
  };
}

async function* inflateRange(compressed: Buffer, start: number, end: number): AsyncGenerator<Buffer> {
  let position = 0;
  for await (const chunk of createInflate().end(compressed) as AsyncIterable<Buffer>) {
    if (position + chunk.length > start) yield chunk.subarray(Math.max(0, start - position), end - position);
    position += chunk.length;
    if (position >= end) return;
  }
}

/**
 * Returns a non-interlaced PNG of half the width and height. The sixth pass of Adam7 interlacing holds every other
 * pixel of every other row, and is filtered as an image of its own, so its rows are copied without being decoded.
 */
export async function reduceInterlacedPng(content: Buffer): Promise<Buffer> {
  const { header, leadingChunks, compressedRows, trailingChunks } = splitPng(content);
  const start = EARLIER_PASSES.reduce((sum, pass) => sum + measurePass(header, pass).byteCount, 0);
  const { width, height, byteCount } = measurePass(header, SIXTH_PASS);
  const data = await pipeline(
    inflateRange(compressedRows, start, start + byteCount),
    createDeflate({ level: 3 }),
    buffer,
  );

  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  // The interlace method.
  header.writeUInt8(0, 12);
  return Buffer.concat([
    content.subarray(0, SIGNATURE_BYTES),
    encodeChunk('IHDR', header),
    leadingChunks,
    encodeChunk('IDAT', data),
    trailingChunks,
  ]);
}
