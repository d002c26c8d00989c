import {
  REQUEST_OUTCOME_LIFETIME_MS,
  requestOutcomeSchema,
  type RequestOutcome,
} from '@hirebell/contracts/request-outcomes';
import axios from 'axios';

import { apiUrl } from '@/lib/config';
import { setOnline, verifyConnection, waitForConnection } from '@/lib/offline/connectivity';
import { createStore } from '@/lib/store';

const LOOKUP_TIMEOUT_MS = 10_000;
const LOOKUP_INTERVAL_MS = 2000;
const MAX_LOOKUP_COUNT = 20;

/** The number of writes whose response was lost and whose outcome is being looked up. */
export const unconfirmedWriteCountStore = createStore(0);

async function fetchOutcome(requestKey: string): Promise<RequestOutcome> {
  try {
    const response = await axios.post(`${apiUrl}/request-outcomes`, { requestKey }, { timeout: LOOKUP_TIMEOUT_MS });
    const outcome = requestOutcomeSchema.parse(response.data);
    setOnline(true);
    return outcome;
  } catch {
    await verifyConnection();
    return { state: 'pending' };
  }
}

/** Asks the backend what became of the write that carried `requestKey`. Time offline uses no lookups. */
export async function waitForOutcome(requestKey: string, sentAtMs: number): Promise<RequestOutcome> {
  unconfirmedWriteCountStore.setState(unconfirmedWriteCountStore.getState() + 1);
  try {
    for (let lookupCount = 0; lookupCount < MAX_LOOKUP_COUNT; lookupCount++) {
      if (Date.now() - sentAtMs >= REQUEST_OUTCOME_LIFETIME_MS) break;
      const outcome = await fetchOutcome(requestKey);
      if (outcome.state !== 'pending') return outcome;
      await new Promise((resolve) => setTimeout(resolve, LOOKUP_INTERVAL_MS));
      await waitForConnection();
    }
    return { state: 'unknown' };
  } finally {
    unconfirmedWriteCountStore.setState(unconfirmedWriteCountStore.getState() - 1);
  }
}
