import type { ServerContext } from '../context';
import type { App } from '../http/server';

// SKELETON
export async function registerSharingRoutes(_app: App, _context: ServerContext): Promise<void> {}
