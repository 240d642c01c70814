export class TimeoutError extends Error {}

/** Rejects with TimeoutError after timeoutMs. A later result or rejection is ignored. */
export function applyTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`No result within ${timeoutMs / 1000} s`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
