import { Upload } from './upload';

const DATA_URL_PREFIX = /^data:[^,]{0,200};base64,/;
const MAX_PREFIX_LENGTH = 213;
const GROUP_LENGTH = 4;

/**
 * Decodes text that arrives in pieces into `upload`, and discards what follows once that is over `maxByteCount`.
 * Accepts standard and URL-safe base64, with or without line breaks or a `data:` prefix.
 */
export class Base64Decoder {
  isValid = true;
  private isPrefixRemoved = false;
  private pendingText = '';

  constructor(
    readonly upload: Upload,
    private readonly maxByteCount: number,
  ) {}

  async writeText(piece: string, { isLast }: { isLast: boolean }): Promise<void> {
    if (!this.isValid) return;
    this.pendingText += piece;
    if (!this.isPrefixRemoved) {
      if (this.pendingText.length < MAX_PREFIX_LENGTH && !isLast) return;
      this.pendingText = this.pendingText.replace(DATA_URL_PREFIX, '');
      this.isPrefixRemoved = true;
    }

    // Buffer.from() skips an invalid character, which would store a corrupt file.
    const [, digits, padding] = /^([\w+/-]*)(=*)$/.exec(this.pendingText.replace(/\s+/g, '')) ?? [];
    if (digits === undefined) {
      this.isValid = false;
      return;
    }
    const digitCount = isLast ? digits.length : digits.length - (digits.length % GROUP_LENGTH);
    this.pendingText = digits.slice(digitCount) + (padding ? '=' : '');
    if (digitCount > 0 && this.upload.length <= this.maxByteCount)
      await this.upload.appendChunk(Buffer.from(digits.slice(0, digitCount), 'base64'));
  }
}
