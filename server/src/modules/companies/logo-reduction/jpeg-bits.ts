// The entropy coding of the DC coefficients of a JPEG.

export const MAX_CODE_LENGTH = 16;

/** Reads the data of a scan, in which each 0xFF byte is followed by a zero byte. */
export class ScanReader {
  private byte = 0;
  private bitCount = 0;

  constructor(
    private readonly content: Buffer,
    private offset: number,
  ) {}

  readBit(): number {
    if (this.bitCount === 0) {
      this.byte = this.content.readUInt8(this.offset++);
      this.bitCount = 8;
      if (this.byte === 0xff && this.content[this.offset++] !== 0)
        throw new Error('A JPEG scan ends before its last block');
    }
    this.bitCount -= 1;
    return (this.byte >> this.bitCount) & 1;
  }

  /** `table` has the number of codes of each length, then their symbols. */
  readDifference(table: Buffer): number {
    const size = this.readSymbol(table);
    let value = 0;
    for (let index = 0; index < size; index += 1) value = (value << 1) | this.readBit();
    return size > 0 && value < 1 << (size - 1) ? value - (1 << size) + 1 : value;
  }

  skipRestartMarker(): void {
    this.bitCount = 0;
    while (this.content[this.offset] === 0xff) this.offset += 1;
    this.offset += 1;
  }

  private readSymbol(table: Buffer): number {
    let codeIndex = 0;
    let symbolOffset = MAX_CODE_LENGTH;
    for (let lengthIndex = 0; lengthIndex < MAX_CODE_LENGTH; lengthIndex += 1) {
      const codeCount = table[lengthIndex] ?? 0;
      codeIndex = (codeIndex << 1) | this.readBit();
      if (codeIndex < codeCount) return table.readUInt8(symbolOffset + codeIndex);
      codeIndex -= codeCount;
      symbolOffset += codeCount;
    }
    throw new Error('A JPEG scan has a code that is not in its Huffman table');
  }
}

const SIZE_CODE_LENGTH = 4;
const MAX_DIFFERENCE_SIZE = 11;
/** A block takes at most 16 bits, and each byte may be followed by a zero byte. */
const MAX_BLOCK_BYTES = 4;

function encodeTable(classAndId: number, codeLength: number, symbolCount: number): number[] {
  const codeCounts = Array.from({ length: MAX_CODE_LENGTH }, (_, index) =>
    index + 1 === codeLength ? symbolCount : 0,
  );
  return [classAndId, ...codeCounts, ...Array(symbolCount).keys()];
}

/** Writes a sequential scan whose blocks have no AC coefficients. */
export class ScanWriter {
  /** The code of a DC size is that size in 4 bits. The only AC code is the 0 bit that ends a block. */
  static readonly HUFFMAN_TABLES = Buffer.from([
    ...encodeTable(0x00, SIZE_CODE_LENGTH, MAX_DIFFERENCE_SIZE + 1),
    ...encodeTable(0x10, 1, 1),
  ]);

  private readonly content: Buffer;
  private offset = 0;
  private bits = 0;
  private bitCount = 0;

  constructor(blockCount: number) {
    this.content = Buffer.alloc(blockCount * MAX_BLOCK_BYTES);
  }

  writeBlock(difference: number): void {
    const size = 32 - Math.clz32(Math.abs(difference));
    if (size > MAX_DIFFERENCE_SIZE) throw new Error(`The JPEG DC difference ${difference} is out of range`);
    this.writeBits(size, SIZE_CODE_LENGTH);
    this.writeBits(difference < 0 ? difference - 1 : difference, size);
    this.writeBits(0, 1);
  }

  finishScan(): Buffer {
    this.writeBits(0xff, (8 - this.bitCount) % 8);
    return this.content.subarray(0, this.offset);
  }

  private writeBits(value: number, bitCount: number): void {
    this.bits = (this.bits << bitCount) | (value & ((1 << bitCount) - 1));
    for (this.bitCount += bitCount; this.bitCount >= 8; this.bitCount -= 8) {
      const byte = (this.bits >> (this.bitCount - 8)) & 0xff;
      this.content[this.offset] = byte;
      this.offset += byte === 0xff ? 2 : 1;
    }
  }
}
