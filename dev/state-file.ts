import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** A JSON file in which a stand-in keeps its state across restarts. */
export class StateFile<State> {
  private readonly filePath: string;

  constructor(stateDirectory: string, fileName: string) {
    mkdirSync(stateDirectory, { recursive: true });
    this.filePath = join(stateDirectory, fileName);
  }

  readState(initialState: State): State {
    return existsSync(this.filePath) ? (JSON.parse(readFileSync(this.filePath, 'utf8')) as State) : initialState;
  }

  writeState(state: State): void {
    writeFileSync(`${this.filePath}.tmp`, JSON.stringify(state));
    renameSync(`${this.filePath}.tmp`, this.filePath);
  }
}
