import { createHash } from 'node:crypto';
import { CHUNK_FORMAT_VERSION, encodeChunk } from '@saltbush/core/offline/chunk-format';
import { listChunkIds } from '@saltbush/core/offline/chunk-ids';

export async function computeSha256(bytes) {
  return new Uint8Array(createHash('sha256').update(bytes).digest());
}

/** A response whose body is whatever `parts`, an iterable or async iterable of byte arrays, yields. */
export function createResponse(parts, status = 200) {
  const iterator = (parts[Symbol.asyncIterator] ?? parts[Symbol.iterator]).call(parts);
  return {
    status,
    ok: status < 300,
    body: { getReader: () => ({ read: async () => iterator.next() }) },
    json: async () => JSON.parse(Buffer.concat(parts).toString()),
  };
}

export function createJsonResponse(body, status) {
  return createResponse([Buffer.from(JSON.stringify(body))], status);
}

function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const rejectAborted = () => reject(new Error('The request was aborted'));
    if (signal.aborted) rejectAborted();
    signal.addEventListener('abort', rejectAborted);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', rejectAborted));
  });
}

/** Each file holds its fingerprint, and each version has one file that the others lack. */
export function listFakeFiles(chunkId, fingerprint) {
  return ['first', 'second', `only-${fingerprint}`].map((name) => ({
    path: `tiles/${chunkId}-${name}`,
    bytes: new Uint8Array(Buffer.from(fingerprint)),
  }));
}

export function encodeFakeChunk(id, fingerprint) {
  const track = { id: 'w1', name: fingerprint, bbox: [0, 0, 0, 0] };
  const rows = id.startsWith('base/') ? { searchRows: [], pois: [], tracks: [track] } : null;
  return encodeChunk({ id, fingerprint, rows, files: listFakeFiles(id, fingerprint) }, computeSha256);
}

/** The download endpoints in memory, behind a `fetch`. A test changes the returned fields to inject faults. */
export function createFakeTileSource() {
  const source = {
    getFingerprint: (_chunkId) => 'v1',
    getTrackCount: (_chunkId) => 1,
    estimatedChunkBytes: 1_000,
    conditions: [],
    backboneChunkIds: [],
    requestedChunkIds: [],
    /** Runs before every request; a response that it returns is sent instead. */
    interceptRequest: async (_path) => undefined,
    sendChunk: (bytes, _chunkId) => createResponse([bytes]),
    async fetch(url, { body, signal }) {
      const response = await rejectOnAbort(
        routeRequest(new URL(url).pathname, body && JSON.parse(body)),
        signal,
      );
      const reader = response.body.getReader();
      return {
        ...response,
        body: { getReader: () => ({ read: () => rejectOnAbort(reader.read(), signal) }) },
      };
    },
  };

  async function routeRequest(path, body) {
    const interceptedResponse = await source.interceptRequest(path);
    if (interceptedResponse) return interceptedResponse;
    if (path === '/reachability') return createResponse([], 204);
    if (path === '/offline/community') return createJsonResponse({ conditions: [], pois: [] });
    if (path === '/conditions/changes') {
      const partition = { digest: JSON.stringify(source.conditions), conditions: source.conditions };
      return createJsonResponse({ partitions: [partition], removedDigests: body.digests });
    }
    if (path === '/offline/manifest') {
      const chunks = listChunkIds(body.tilesetIds, body.cells)
        .filter((id) => !id.startsWith('backbone/') || source.backboneChunkIds.includes(id))
        .map((id) => ({
          id,
          fingerprint: source.getFingerprint(id),
          sizeBytes: source.estimatedChunkBytes,
          trackCount: source.getTrackCount(id),
        }))
        .filter(({ fingerprint }) => fingerprint);
      return createJsonResponse({ formatVersion: CHUNK_FORMAT_VERSION, chunks });
    }
    const [, chunkId, fingerprint] = /^\/offline\/chunks\/(.+)\/(\w+)$/.exec(path) ?? [];
    if (!chunkId) return createJsonResponse({ code: 'not_found', message: `No route for ${path}` }, 404);
    if (fingerprint !== source.getFingerprint(chunkId))
      return createJsonResponse({ code: 'chunk_outdated', message: 'Outdated' }, 409);
    source.requestedChunkIds.push(chunkId);
    return source.sendChunk(await encodeFakeChunk(chunkId, fingerprint), chunkId);
  }

  return source;
}
