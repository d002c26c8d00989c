/** Leaves a busy instance the time to answer /health within 2 s. */
const PROBE_TIMEOUT_MS = 1500;

/** Rejects if `probe` has not settled in time. A paused server keeps its connections open, so nothing else would. */
export function enforceProbeTimeout<Result>(probe: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No answer within ${PROBE_TIMEOUT_MS} ms`)), PROBE_TIMEOUT_MS);
    void probe.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
