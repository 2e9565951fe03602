// SKELETON
export function registerServiceWorker(): void {}
