import { randomUUID } from 'node:crypto';
import { DEFAULT_DISPLAY_NAME, type Session } from '@saltbush/core/api/account';
import { photoSchema } from '@saltbush/core/api/photos';
import { formatShareUrl, NOT_SHARED_MESSAGE, type SharedTrip } from '@saltbush/core/api/sharing';
import {
  pointsRequestSchema,
  pullQuerySchema,
  type PullResponse,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  type StoredRecords,
  SYNC_PAGE,
} from '@saltbush/core/api/sync';
import { summarizePoints } from '@saltbush/core/sharing/redact-tracks';
import { createSharedTrip } from '@saltbush/core/sharing/shared-trip';
import { applyPush } from '@saltbush/core/sync/apply-push';
import { COLLECTIONS } from '@saltbush/core/sync/collections';
import { resolveLiveTrip } from '@saltbush/core/sync/conflict-copies';
import { encodePoints } from '@saltbush/core/sync/point-codec';
import { commitRecord } from '@saltbush/core/sync/store';
import { ZodError } from 'zod';
import { createMemorySyncStore, type MemorySyncStore, type RecordMaps } from './memory-sync-store';

interface FakeBackend {
  createAccount: () => Session;
  /** Replaces `Services.fetch`; the URL's origin is ignored. */
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
}

const RECORD_KINDS = [...COLLECTIONS, 'segments', 'photos'] as const;

function createErrorResponse(status: number, code: string, message: string): Response {
  return Response.json({ code, message }, { status });
}

function readPullPage(store: MemorySyncStore, afterRevision: number, pageSize: number): PullResponse {
  const changes = RECORD_KINDS.flatMap((name) => store.listRecords(name))
    .filter(({ revision }) => revision > afterRevision)
    .sort((first, second) => first.revision - second.revision);
  const page = changes.slice(0, pageSize);
  const lastRevision = page.at(-1)?.revision ?? afterRevision;
  const laterParents = store
    .listRecords('trips')
    .filter(({ id, revision }) => revision > lastRevision && page.some(({ tripId }) => tripId === id));
  const sentRecords = new Set([...page, ...laterParents]);
  const lists = RECORD_KINDS.map((name) => [
    name,
    store.listRecords(name).filter((record) => sentRecords.has(record)),
  ]);
  return pullResponseSchema.parse({
    ...Object.fromEntries(lists),
    cursor: String(lastRevision),
    hasMore: changes.length > pageSize,
  });
}

/** Stores the record of a trip's photo and discards its file. */
async function handlePhotoUpload(store: MemorySyncStore, form: FormData): Promise<Response> {
  const id = String(form.get('id'));
  const trip = store.listRecords('trips').find((record) => record.id === form.get('tripId'));
  if (!trip) return createErrorResponse(404, 'trip_not_found', 'That trip is not in your account.');
  const takenAt = form.get('takenAt');
  const photo =
    (await store.findRecord('photos', id)) ??
    photoSchema.parse({
      ...{ id, remoteKey: id, ownerId: store.ownerId, authorName: DEFAULT_DISPLAY_NAME, status: 'pending' },
      ...{ poiId: null, poiName: null, lat: null, lon: null, rejectionReason: null, deleted: false },
      ...{ takenAt, createdAt: takenAt, updatedAt: takenAt },
      tripId: (await resolveLiveTrip({ store }, trip)).id,
      revision: store.allocateRevision(),
    });
  store.savePhoto(photo);
  return Response.json(photo);
}

function readSharedTrip(store: MemorySyncStore, trip: StoredRecords['trips']): SharedTrip {
  const isInTrip = ({ tripId }: { tripId: string | null }): boolean => tripId === trip.id;
  const trackBlocks = store
    .listRecords('segments')
    .filter(isInTrip)
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt))
    .map(({ id, deviceId }) => ({
      segmentId: id,
      deviceId,
      firstSeq: 0,
      summary: summarizePoints(store.getPoints(id)),
      encodedPoints: encodePoints(store.getPoints(id)),
    }));
  return createSharedTrip(
    {
      trip,
      trackBlocks,
      displayName: store.listRecords('profiles')[0]?.displayName ?? null,
      plan: store.listRecords('routePlans').find(isInTrip),
      waypoints: store.listRecords('waypoints').filter((waypoint) => isInTrip(waypoint) && !waypoint.deleted),
      lineRecords: store.listRecords('tripLines').filter((line) => isInTrip(line) && !line.deleted),
      photos: [],
    },
    store.zones,
  );
}

async function handleShareRequest(
  store: MemorySyncStore,
  request: Request,
  tripId: string,
): Promise<Response> {
  const trip = store.listRecords('trips').find(({ id, deleted }) => id === tripId && !deleted);
  if (!trip) return createErrorResponse(404, 'trip_not_found', 'This trip is not in your account.');
  const token = request.method === 'DELETE' ? null : (trip.shareToken ?? randomUUID().replaceAll('-', ''));
  await commitRecord(store, 'trips', { ...trip, shareToken: token });
  if (!token) return new Response(null, { status: 204 });
  return Response.json({ token, url: formatShareUrl(new URL(request.url).origin, token) });
}

async function handleOwnerRequest(
  store: MemorySyncStore,
  request: Request,
  pageSize: number,
): Promise<Response> {
  const { pathname, searchParams } = new URL(request.url);
  const route = `${request.method} ${pathname}`;
  const sharedTripId = /^(?:POST|DELETE) \/trips\/(.+)\/share$/.exec(route)?.[1];
  if (sharedTripId) return handleShareRequest(store, request, sharedTripId);
  const deletedPhoto = store.listRecords('photos').find(({ id }) => route === `DELETE /account/photos/${id}`);
  if (deletedPhoto) store.savePhoto({ ...deletedPhoto, deleted: true, revision: store.allocateRevision() });
  if (route.startsWith('DELETE /account/photos/')) return new Response(null, { status: 204 });
  switch (route) {
    case 'POST /photos':
      return handlePhotoUpload(store, await request.formData());
    case 'POST /sync/push': {
      const response = await applyPush(store, pushRequestSchema.parse(await request.json()));
      return Response.json(pushResponseSchema.parse(response));
    }
    case 'GET /sync/pull': {
      const { since = '' } = pullQuerySchema.parse(Object.fromEntries(searchParams));
      return Response.json(readPullPage(store, Number(since), pageSize));
    }
    case 'POST /sync/points': {
      const { ranges } = pointsRequestSchema.parse(await request.json());
      return Response.json({
        ranges: ranges.slice(0, 1).map(({ segmentId, firstSeq }) => {
          const points = store.getPoints(segmentId).slice(firstSeq, firstSeq + SYNC_PAGE.pointCount);
          return { segmentId, firstSeq, points: encodePoints(points) };
        }),
      });
    }
    default:
      return createErrorResponse(404, 'not_found', `The in-memory backend has no route ${route}`);
  }
}

/** Sync, photo records and sharing in memory, on the same rules in core as the server. `pageSize` is the records per pull. */
export function createFakeBackend(pageSize: number = SYNC_PAGE.recordCount): FakeBackend {
  const records = Object.fromEntries(RECORD_KINDS.map((name) => [name, new Map()])) as RecordMaps;
  /** By owner id, which is also the session token. */
  const stores = new Map<string, MemorySyncStore>();
  let previousResponse: Promise<unknown> = Promise.resolve();

  async function handleRequest(request: Request): Promise<Response> {
    const { pathname } = new URL(request.url);
    if (pathname === '/reachability') return new Response(null, { status: 204 });
    if (pathname.startsWith('/shared/')) {
      const trip = [...records.trips.values()].find(
        ({ shareToken }) => shareToken && pathname === `/shared/${shareToken}`,
      );
      const store = trip && stores.get(trip.ownerId);
      return store
        ? Response.json(readSharedTrip(store, trip))
        : createErrorResponse(404, 'trip_not_shared', NOT_SHARED_MESSAGE);
    }
    const store = stores.get(request.headers.get('authorization')?.replace('Bearer ', '') ?? '');
    if (!store) return createErrorResponse(401, 'sign_in_required', 'Sign in to do this.');
    return handleOwnerRequest(store, request, pageSize).catch((error: unknown) => {
      if (error instanceof ZodError) return createErrorResponse(400, 'invalid_request', error.message);
      throw error;
    });
  }

  return {
    createAccount() {
      const id = randomUUID();
      stores.set(id, createMemorySyncStore(records, id));
      const details = {
        displayName: DEFAULT_DISPLAY_NAME,
        homeTown: null,
        vehicle: null,
        createdAt: new Date().toISOString(),
      };
      return { token: id, user: { id, email: `${id}@example.com`, role: 'traveller', ...details } };
    },
    // Requests run one at a time, as the server's owner lock makes them.
    fetch(url, init) {
      const response = previousResponse.then(() => handleRequest(new Request(url, init)));
      previousResponse = Promise.allSettled([response]);
      return response;
    },
  };
}
