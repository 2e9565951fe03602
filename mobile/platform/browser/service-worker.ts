/** Registers the worker that `npm run build` generates, which lets the app start without a connection. */
export function registerServiceWorker(): void {
  // The API is absent outside secure contexts, where share links still work.
  navigator.serviceWorker?.register(`${process.env.EXPO_BASE_URL}/service-worker.js`).catch(console.warn);
}
