import type { FastifyReply } from 'fastify';

/** An `onRequest` hook for responses that depend on the caller or on a moderation decision. */
export async function disableCaching(_request: unknown, reply: Pick<FastifyReply, 'header'>): Promise<void> {
  reply.header('cache-control', 'no-store');
}
