import type { AdjustableClock } from './adjustable-clock';
import type { Ports } from './ports';

export interface StandInOptions {
  ports: Ports;
  /** Where a stand-in stores what must survive a restart. */
  stateDirectory: string;
  clock: AdjustableClock;
  /** The loopback origin of the backend. It may not be listening yet when a stand-in starts. */
  backendUrl: string;
}
