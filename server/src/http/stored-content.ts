import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { createGunzip, gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';

/** A response body as a cache holds it. */
export interface StoredContent {
  bytes: Uint8Array;
  isGzipped: boolean;
}

export async function compressContent(content: Uint8Array | string): Promise<StoredContent> {
  // zlib returns a view of a 16 kB buffer, all of which a cache would retain without this copy.
  return { bytes: new Uint8Array(await promisify(gzip)(content)), isGzipped: true };
}

/** Sends `body` as it is, or decompressed for a client that does not accept gzip. */
export function sendGzipped(reply: FastifyReply, body: Uint8Array | Readable): FastifyReply {
  reply.header('vary', 'accept-encoding');
  if (reply.request.headers['accept-encoding']?.includes('gzip'))
    return reply.header('content-encoding', 'gzip').send(body);
  return reply.send((body instanceof Readable ? body : Readable.from([body])).compose(createGunzip()));
}

export function sendContent(reply: FastifyReply, { bytes, isGzipped }: StoredContent): FastifyReply {
  return isGzipped ? sendGzipped(reply, bytes) : reply.send(bytes);
}
