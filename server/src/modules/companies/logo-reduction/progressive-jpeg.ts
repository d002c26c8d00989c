import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { MAX_CODE_LENGTH, ScanReader, ScanWriter } from './jpeg-bits';

const MARKERS = {
  sequentialFrame: 0xc1,
  progressiveFrame: 0xc2,
  huffmanTables: 0xc4,
  imageStart: 0xd8,
  imageEnd: 0xd9,
  scan: 0xda,
  restartInterval: 0xdd,
};
/** Quantization tables, JFIF, Exif, the ICC profile and Adobe's color transform. */
const COPIED_MARKERS = [0xdb, 0xe0, 0xe1, 0xe2, 0xee];
const BLOCK_SIZE = 8;
const MAX_SEGMENT_COUNT = 1000;
/** Above the four components of the largest logo. A crafted file can show this parser another frame than libjpeg. */
const MAX_BLOCK_COUNT = 4_000_000;
const UNITS_PER_TURN = 20_000;

interface Component {
  id: number;
  /** The component's blocks in one minimum coded unit. */
  unitWidth: number;
  unitHeight: number;
  /** The DC coefficient of each block, by row. */
  coefficients: Int16Array;
  /** The previous coefficient of the scan. */
  prediction: number;
}

function parseFrame(header: Buffer) {
  const samplings = Array.from({ length: header.readUInt8(5) }, (_, index) => {
    const factors = header.readUInt8(7 + 3 * index);
    return { id: header.readUInt8(6 + 3 * index), unitWidth: factors >> 4, unitHeight: factors & 15 };
  });
  const widthInUnits = header.readUInt16BE(3) / BLOCK_SIZE / Math.max(...samplings.map(({ unitWidth }) => unitWidth));
  const heightInUnits =
    header.readUInt16BE(1) / BLOCK_SIZE / Math.max(...samplings.map(({ unitHeight }) => unitHeight));
  const unitCount = Math.ceil(widthInUnits) * Math.ceil(heightInUnits);
  const blockCount = unitCount * samplings.reduce((sum, { unitWidth, unitHeight }) => sum + unitWidth * unitHeight, 0);
  if (!(blockCount <= MAX_BLOCK_COUNT)) throw new Error(`The JPEG frame has more than ${MAX_BLOCK_COUNT} blocks`);
  const components = samplings.map((sampling): Component => ({
    ...sampling,
    coefficients: new Int16Array(unitCount * sampling.unitWidth * sampling.unitHeight),
    prediction: 0,
  }));
  return { header, widthInUnits, heightInUnits, blockCount, components };
}

type Frame = ReturnType<typeof parseFrame>;

/** Visits the blocks in the order of a scan of `components`. In a scan of one component, a unit is one block. */
async function visitBlocks(
  { widthInUnits, heightInUnits }: Frame,
  components: Component[],
  visitBlock: (component: Component, blockIndex: number) => void,
  startUnit?: (unitIndex: number) => void,
): Promise<void> {
  const onlyComponent = components.length === 1 ? components[0] : undefined;
  const columnCount = Math.ceil(widthInUnits * (onlyComponent?.unitWidth ?? 1));
  const rowCount = Math.ceil(heightInUnits * (onlyComponent?.unitHeight ?? 1));

  function visitUnit(component: Component, column: number, row: number): void {
    const width = onlyComponent ? 1 : component.unitWidth;
    const height = onlyComponent ? 1 : component.unitHeight;
    const stride = Math.ceil(widthInUnits) * component.unitWidth;
    for (let y = row * height; y < (row + 1) * height; y += 1)
      for (let x = column * width; x < (column + 1) * width; x += 1) visitBlock(component, y * stride + x);
  }

  resetPredictions(components);
  for (let unitIndex = 0; unitIndex < columnCount * rowCount; unitIndex += 1) {
    if (unitIndex % UNITS_PER_TURN === 0) await waitForNextTurn();
    startUnit?.(unitIndex);
    for (const component of components)
      visitUnit(component, unitIndex % columnCount, Math.floor(unitIndex / columnCount));
  }
}

function resetPredictions(components: Component[]): void {
  for (const component of components) component.prediction = 0;
}

interface CodingState {
  tablesById: Map<number, Buffer>;
  restartInterval: number;
}

function readHuffmanTables(data: Buffer, { tablesById }: CodingState): void {
  for (let offset = 0; offset < data.length;) {
    const symbolOffset = offset + 1 + MAX_CODE_LENGTH;
    const end = data.subarray(offset + 1, symbolOffset).reduce((sum, codeCount) => sum + codeCount, symbolOffset);
    tablesById.set(data.readUInt8(offset), Buffer.from(data.subarray(offset + 1, end)));
    offset = end;
  }
}

/** Skips a scan of AC coefficients. A later scan of DC coefficients adds one bit to each. */
async function readScan(frame: Frame, header: Buffer, reader: ScanReader, state: CodingState): Promise<void> {
  if (header.readUInt8(header.length - 3) !== 0) return;
  const approximation = header.readUInt8(header.length - 1);
  const isRefinement = approximation >> 4 !== 0;
  const shift = approximation & 15;

  const tables = new Map<Component, Buffer | undefined>();
  for (let index = 0; index < header.readUInt8(0); index += 1) {
    const component = frame.components.find(({ id }) => id === header.readUInt8(1 + 2 * index));
    const table = state.tablesById.get(header.readUInt8(2 + 2 * index) >> 4);
    if (!component || !(table || isRefinement)) throw new Error('A JPEG scan names an unknown component or table');
    tables.set(component, isRefinement ? undefined : table);
  }
  const components = [...tables.keys()];
  if (components.length === 0) throw new Error('A JPEG scan has no component');

  function readBlock(component: Component, blockIndex: number): void {
    const table = tables.get(component);
    const value = table ? (component.prediction += reader.readDifference(table)) : reader.readBit();
    component.coefficients[blockIndex] = (component.coefficients[blockIndex] ?? 0) | (value << shift);
  }
  await visitBlocks(frame, components, readBlock, (unitIndex) => {
    if (state.restartInterval === 0 || unitIndex === 0 || unitIndex % state.restartInterval !== 0) return;
    reader.skipRestartMarker();
    resetPredictions(components);
  });
}

/** Yields the marker segments, and passes over the data of each scan. */
function* readSegments(content: Buffer) {
  let segmentCount = 0;
  for (let offset = content.indexOf(0xff); offset >= 0; offset = content.indexOf(0xff, offset + 1)) {
    const marker = content.readUInt8(offset + 1);
    if (marker === MARKERS.imageEnd) return;
    // A stuffed zero, a fill byte, the restart markers and the start of the image have no length.
    if (marker === 0 || marker === 0xff || (marker >= 0xd0 && marker <= MARKERS.imageStart)) continue;
    segmentCount += 1;
    if (segmentCount > MAX_SEGMENT_COUNT) throw new Error(`The JPEG has more than ${MAX_SEGMENT_COUNT} segments`);
    const end = offset + 2 + content.readUInt16BE(offset + 2);
    yield { marker, data: content.subarray(offset + 4, end), end };
    offset = end - 1;
  }
}

function encodeSegment(marker: number, data: Buffer): Buffer {
  const length = data.length + 2;
  return Buffer.concat([Buffer.of(0xff, marker, length >> 8, length & 0xff), data]);
}

async function encodeSequentialJpeg(frame: Frame, copiedSegments: Buffer[]): Promise<Buffer> {
  const { components } = frame;
  const writer = new ScanWriter(frame.blockCount);
  await visitBlocks(frame, components, (component, blockIndex) => {
    const coefficient = component.coefficients[blockIndex] ?? 0;
    writer.writeBlock(coefficient - component.prediction);
    component.prediction = coefficient;
  });
  return Buffer.concat([
    Buffer.of(0xff, MARKERS.imageStart),
    ...copiedSegments,
    encodeSegment(MARKERS.sequentialFrame, frame.header),
    encodeSegment(MARKERS.huffmanTables, ScanWriter.HUFFMAN_TABLES),
    // Every component uses the tables with id 0, for coefficients 0 to 63 at full precision.
    encodeSegment(MARKERS.scan, Buffer.of(components.length, ...components.flatMap(({ id }) => [id, 0]), 0, 63, 0)),
    writer.finishScan(),
    Buffer.of(0xff, MARKERS.imageEnd),
  ]);
}

/**
 * Returns a sequential JPEG with only the DC coefficient, the mean, of each 8 × 8 block: what a decoder uses at one
 * eighth of the size. libjpeg would hold all 64 coefficients of every block. Returns `content` if it has no
 * Huffman-coded progressive frame.
 */
export async function reduceProgressiveJpeg(content: Buffer): Promise<Buffer> {
  const state: CodingState = { tablesById: new Map(), restartInterval: 0 };
  const copiedSegments = [];
  let frame: Frame | undefined;

  for (const { marker, data, end } of readSegments(content)) {
    if (COPIED_MARKERS.includes(marker)) copiedSegments.push(encodeSegment(marker, data));
    else if (marker === MARKERS.progressiveFrame) frame ??= parseFrame(data);
    else if (marker === MARKERS.huffmanTables) readHuffmanTables(data, state);
    else if (marker === MARKERS.restartInterval) state.restartInterval = data.readUInt16BE();
    else if (marker === MARKERS.scan) {
      if (!frame) break;
      await readScan(frame, data, new ScanReader(content, end), state);
    }
  }
  return frame ? encodeSequentialJpeg(frame, copiedSegments) : content;
}
