import type { ServerContext } from '../context';
import type { App } from '../http/server';

// SKELETON
export async function registerProductRoutes(_app: App, _context: ServerContext): Promise<void> {}
