import { isUtf8 } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { HttpError } from '../http/http-error';
import { Base64Decoder } from './base64-decoder';
import { Upload, UploadScope } from './upload';

const MAX_BYTES_WITHOUT_FILES = 1024 * 1024;
const MAX_FILE_COUNT = 8;
const FILE_VALUE_START = /"base64"\s{0,20}:\s{0,20}"/;
const MAX_FILE_VALUE_START_LENGTH = 50;
/** Ends before the closing quote, or before an escape sequence that is incomplete. */
const STRING_CONTENT = /^(?:[^"\\]+|\\u.{4}|\\[^u])*/s;

/**
 * Reads a JSON body whose `base64` members are files. Each is decoded into an upload as it arrives, and a placeholder
 * takes its position, because JSON.parse() of the whole body would need about six times its size in memory.
 */
export class JsonBodyReader {
  // Both hold one character per byte.
  private jsonText = '';
  private pendingText = '';
  private readonly decodersByPlaceholder = new Map<string, Base64Decoder>();
  private activeDecoder: Base64Decoder | undefined;
  private hasInvalidString = false;

  constructor(
    private readonly uploads: UploadScope,
    private readonly maxFileBytes: number,
  ) {}

  async writeChunk(chunk: Buffer): Promise<void> {
    this.pendingText += chunk.toString('latin1');
    let isAtBoundary = true;
    while (isAtBoundary)
      isAtBoundary = this.activeDecoder ? await this.readFileText(this.activeDecoder) : this.readJsonText();

    if (this.jsonText.length > MAX_BYTES_WITHOUT_FILES) {
      const message = `Request body without its base64 values exceeds the limit of ${MAX_BYTES_WITHOUT_FILES} bytes`;
      throw new HttpError(413, 'payload_too_large', message);
    }
  }

  /** Call it after the last chunk. */
  parseBody(): unknown {
    const content = Buffer.from(this.jsonText + this.pendingText, 'latin1');
    if (!isUtf8(content)) throw new HttpError(400, 'bad_request', 'The request body is not valid UTF-8');
    // trimStart() also removes a byte order mark.
    const body = this.hasInvalidString ? undefined : parseJson(content.toString().trimStart());
    if (body === undefined) throw new HttpError(400, 'bad_request', 'The request body is not valid JSON');
    return body;
  }

  /** Returns the content of a `base64` member of the parsed body, or undefined when it is not valid base64. */
  async resolveFile(memberValue: string): Promise<Upload | undefined> {
    let decoder = this.decodersByPlaceholder.get(memberValue);
    if (!decoder) {
      decoder = this.createDecoder();
      await decoder.writeText(memberValue, { isLast: true });
    }
    return decoder.isValid ? decoder.upload : undefined;
  }

  private createDecoder(): Base64Decoder {
    return new Base64Decoder(this.uploads.createUpload(), this.maxFileBytes);
  }

  private consumeText(length: number): string {
    const text = this.pendingText.slice(0, length);
    this.pendingText = this.pendingText.slice(length);
    return text;
  }

  /** Returns whether a file has started. */
  private readJsonText(): boolean {
    const match = this.decodersByPlaceholder.size < MAX_FILE_COUNT && FILE_VALUE_START.exec(this.pendingText);
    if (!match) {
      this.jsonText += this.consumeText(Math.max(0, this.pendingText.length - MAX_FILE_VALUE_START_LENGTH));
      return false;
    }
    const placeholder = randomUUID();
    this.jsonText += this.consumeText(match.index + match[0].length) + placeholder;
    this.activeDecoder = this.createDecoder();
    this.decodersByPlaceholder.set(placeholder, this.activeDecoder);
    return true;
  }

  /** Returns whether the file has ended. */
  private async readFileText(decoder: Base64Decoder): Promise<boolean> {
    const text = parseJson(`"${this.consumeText(STRING_CONTENT.exec(this.pendingText)?.[0].length ?? 0)}"`);
    const isLast = this.pendingText.startsWith('"');
    if (typeof text === 'string') await decoder.writeText(text, { isLast });
    else this.hasInvalidString = true;

    if (isLast) {
      this.jsonText += this.consumeText(1);
      this.activeDecoder = undefined;
    }
    return isLast;
  }
}

/** Returns undefined when `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
