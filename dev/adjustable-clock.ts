import type { Clock } from '@hirebell/server/adapters/clock';

import { StateFile } from './state-file';

/** System time plus a stored offset, or a fixed instant while frozen. */
export class AdjustableClock implements Clock {
  private readonly stateFile: StateFile<{ offsetMs: number }>;
  private offsetMs: number;
  private frozenTimeMs: number | undefined;

  constructor(stateDirectory: string) {
    this.stateFile = new StateFile(stateDirectory, 'clock.json');
    // An interrupted seed leaves a negative offset.
    this.offsetMs = Math.max(0, this.stateFile.readState({ offsetMs: 0 }).offsetMs);
  }

  now(): Date {
    return new Date((this.frozenTimeMs ?? Date.now()) + this.offsetMs);
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
    this.stateFile.writeState({ offsetMs: this.offsetMs });
  }

  /** Stops the clock at `time`. advanceTime() still moves it. */
  freezeTime(time: Date = this.now()): void {
    this.frozenTimeMs = Date.now();
    this.offsetMs = time.getTime() - this.frozenTimeMs;
  }

  resumeTime(): void {
    this.offsetMs = this.now().getTime() - Date.now();
    this.frozenTimeMs = undefined;
  }
}
