/** With one more iteration of the caller's loop, this stays under the 50 ms at which touches feel late. */
const SLICE_DURATION_MS = 20;

export interface TimeSlice {
  isExpired(): boolean;
  /** Lets touches, rendering and location fixes run, then starts the next slice. */
  yieldToEventLoop(): Promise<void>;
}

/**
 * Divides a long loop: `if (slice.isExpired()) await slice.yieldToEventLoop();`
 * Never yield while holding the database: Android suspends timers in the background, and a recording would wait.
 */
export function startTimeSlice(): TimeSlice {
  let startMs = performance.now();
  return {
    isExpired: () => performance.now() - startMs >= SLICE_DURATION_MS,
    async yieldToEventLoop() {
      await new Promise((resolve) => setTimeout(resolve, 0));
      startMs = performance.now();
    },
  };
}
