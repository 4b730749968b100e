export const RETRY_DELAY_MS = 3000;

export function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** For work whose failure the user can do nothing about and loses nothing by. */
export function ignoreError(): void {}
