// SKELETON
export async function generateServiceWorker(_webDirectory: string): Promise<void> {}
