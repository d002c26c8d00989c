import { normalizeMultilineText } from '@hirebell/contracts/text';
import { createCB } from 'xmlbuilder2';

/** Keyed by element name. A null value has no element. */
export type ElementValues = Record<string, string | null>;

/** Writes one feed in chunks. Each method returns the XML that no earlier call has returned. */
export class FeedWriter {
  private readonly chunks: string[] = [];
  private readonly builder = createCB({ data: (chunk: string) => this.chunks.push(chunk) });

  constructor(rootName: string, headerValues: ElementValues) {
    this.builder.dec({ version: '1.0', encoding: 'utf-8' }).ele(rootName);
    this.writeElements(headerValues);
  }

  writeJobs(jobs: ElementValues[]): string {
    for (const job of jobs) {
      this.builder.ele('job');
      this.writeElements(job);
      this.builder.up();
    }
    return this.chunks.splice(0).join('');
  }

  endFeed(): string {
    this.builder.end();
    return this.chunks.splice(0).join('');
  }

  private writeElements(values: ElementValues): void {
    for (const [name, value] of Object.entries(values)) {
      if (value === null) continue;
      this.builder.ele(name);
      // A section cannot hold "]]>". Normalization comes first: dropping a character that XML forbids can form one.
      for (const section of normalizeMultilineText(value).split(/(?<=\]\])(?=>)/)) this.builder.dat(section);
      this.builder.up();
    }
  }
}
