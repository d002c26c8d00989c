import { createHmac, type Hmac } from 'node:crypto';

export const BOARD_ID_HEADER = 'x-hirebell-board';
export const TIMESTAMP_HEADER = 'x-hirebell-timestamp';
export const SIGNATURE_HEADER = 'x-hirebell-signature';

/** Returns the HMAC of calculateBoardSignature(), for a body that arrives in chunks. */
export function createBoardHmac(secret: string, timestamp: string): Hmac {
  return createHmac('sha256', secret).update(`${timestamp}.`);
}

/** Returns the hex HMAC-SHA256 of `<timestamp>.<rawBody>`, where `timestamp` is in epoch seconds. */
export function calculateBoardSignature(secret: string, timestamp: string, rawBody: string | Buffer): string {
  return createBoardHmac(secret, timestamp).update(rawBody).digest('hex');
}

/** Returns the headers that authenticate a request between Hirebell and a board, in either direction. */
export function createSignatureHeaders(
  board: { id: string; secret: string },
  rawBody: string,
  now: Date,
): Record<string, string> {
  const timestamp = String(Math.floor(now.getTime() / 1000));
  return {
    [BOARD_ID_HEADER]: board.id,
    [TIMESTAMP_HEADER]: timestamp,
    [SIGNATURE_HEADER]: calculateBoardSignature(board.secret, timestamp, rawBody),
  };
}
