import { z } from 'zod';

import { parseJson } from '@/lib/json';

import { queuedWriteSchema, type QueuedWrite, type WriteDefinition } from './write-definition';

const UNREADABLE_TYPE = 'unreadable';
/** Matches the string value of a JSON property, also when the closing quote is cut off. */
const STRING_VALUE_PATTERN = /":"((?:[^"\\]|\\.)+)/g;
const generatedValueSchema = z.union([z.guid(), z.iso.datetime()]);

/** Returns the strings of the entry's payload that a user may have typed, one per line. */
function extractPayloadText(json: string): string {
  const payloadJson = /"payload":.*?(?=,"createdAt":|$)/s.exec(json)?.[0] ?? json;
  const texts = [...payloadJson.matchAll(STRING_VALUE_PATTERN)]
    .map(([, value]) => parseJson(z.string(), `"${value}"`) ?? value)
    .filter((text) => !generatedValueSchema.safeParse(text).success);
  return [...new Set(texts)].join('\n');
}

/**
 * An entry that is malformed, or whose type or payload no definition accepts, becomes a failed write that holds its
 * text. Its stored value stays unchanged until the user discards it.
 */
export function parseStoredWrite(entryId: string, json: string, definitions: WriteDefinition[]): QueuedWrite {
  const write = parseJson(queuedWriteSchema, json);
  const definition = definitions.find(({ type }) => type === write?.type);
  // Parsing fills in the fields that a payload of an earlier release lacks.
  const payloadResult = definition?.payloadSchema.safeParse(write?.payload);
  if (write && payloadResult?.success) return { ...write, payload: payloadResult.data };
  return {
    id: entryId,
    entryId,
    sequence: 0,
    type: UNREADABLE_TYPE,
    orderingKey: UNREADABLE_TYPE,
    payload: extractPayloadText(json),
    createdAt: new Date(0).toISOString(),
    attemptCount: 0,
    mayBeApplied: true,
    failure: { code: 'unreadable_entry', text: 'We can’t send it. Please make the change again.' },
  };
}

export function isUnreadableWrite(write: QueuedWrite): write is QueuedWrite<string> {
  return write.type === UNREADABLE_TYPE;
}
