import { hash } from 'node:crypto';

import { StateFile } from '../state-file';

const SAVE_DELAY_MS = 2000;

interface AdText {
  title: string;
  description: string;
}

export interface ListedAd extends AdText {
  jobId: string;
}

interface AdState {
  /** Keyed by content hash, because every board holds the same text. */
  texts: Record<string, AdText>;
  /** By board id, then job id. A removed ad keeps its revision with a null `textKey`. */
  listings: Record<string, Record<string, { revision: number; textKey: string | null }>>;
}

/** What each fake board shows. */
export class AdStore {
  private readonly stateFile: StateFile<AdState>;
  private readonly state: AdState;
  private saveTimer: NodeJS.Timeout | undefined;

  constructor(stateDirectory: string) {
    this.stateFile = new StateFile(stateDirectory, 'boards.json');
    this.state = this.stateFile.readState({ texts: {}, listings: {} });
  }

  listAds(boardId: string): ListedAd[] {
    return Object.entries(this.state.listings[boardId] ?? {}).flatMap(([jobId, { textKey }]) => {
      const text = textKey && this.state.texts[textKey];
      return text ? [{ jobId, ...text }] : [];
    });
  }

  /** Shows `text`, or removes the ad when it is null. Ignores a request that arrives after a later revision. */
  applyRevision(boardId: string, jobId: string, revision: number, text: AdText | null): void {
    const listings = (this.state.listings[boardId] ??= {});
    if (revision <= (listings[jobId]?.revision ?? 0)) return;
    listings[jobId] = { revision, textKey: text && this.storeText(text) };
    this.scheduleSave();
  }

  replaceAds(boardId: string, ads: ListedAd[]): void {
    const listings = Object.fromEntries(ads.map((ad) => [ad.jobId, { revision: 1, textKey: this.storeText(ad) }]));
    if (JSON.stringify(listings) === JSON.stringify(this.state.listings[boardId] ?? {})) return;
    this.state.listings[boardId] = listings;
    this.scheduleSave();
  }

  savePendingChanges(): void {
    if (!this.saveTimer) return;
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    this.stateFile.writeState(this.state);
  }

  private storeText({ title, description }: AdText): string {
    const textKey = hash('sha1', `${title}\n${description}`, 'base64url');
    this.state.texts[textKey] ??= { title, description };
    return textKey;
  }

  private scheduleSave(): void {
    this.saveTimer ??= setTimeout(() => this.savePendingChanges(), SAVE_DELAY_MS);
  }
}
