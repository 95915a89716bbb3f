/** How long the app waits for things, in milliseconds. */
export const PACE = {
  replyTimeout: 12_000,
  uploadTimeout: 120_000,
  heartbeat: 15_000,
  firstRetry: 500,
  longestRetry: 15_000,
};
export type Pace = typeof PACE;

/** The wait after so many failures in a row: doubling, capped, and spread so that phones don't return at once. */
export function backoff(pace: Pace, failures: number): number {
  return Math.min(pace.longestRetry, pace.firstRetry * 2 ** failures) * (0.5 + Math.random() / 2);
}
