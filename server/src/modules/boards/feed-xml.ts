import { normalizeMultilineText } from '@hirebell/contracts/text';
import { fragment } from 'xmlbuilder2';

/** Keyed by element name. A null value has no element. */
export type ElementValues = Record<string, string | null>;

function appendElements(parent: ReturnType<typeof fragment>, values: ElementValues) {
  for (const [name, value] of Object.entries(values)) {
    if (value === null) continue;
    const element = parent.ele(name);
    // A section cannot hold "]]>". Normalization comes first: dropping a character that XML forbids can form one.
    for (const section of normalizeMultilineText(value).split(/(?<=\]\])(?=>)/)) element.dat(section);
  }
  return parent;
}

/** Returns the XML before and after a feed's jobs. */
export function renderEnvelope(rootName: string, headerValues: ElementValues) {
  const header = appendElements(fragment(), headerValues).end();
  return { start: `<?xml version="1.0" encoding="utf-8"?><${rootName}>${header}`, end: `</${rootName}>` };
}

/** One fragment for each batch, because the library's callback API creates a document for every node. */
export function renderJobElements(jobs: ElementValues[]): string {
  const batch = fragment();
  for (const job of jobs) appendElements(batch.ele('job'), job);
  return batch.end();
}
