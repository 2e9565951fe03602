import { randomUUID } from 'node:crypto';
import { DEFAULT_DISPLAY_NAME, type Session } from '@saltbush/core/api/account';
import { formatShareUrl, NOT_SHARED_MESSAGE, type SharedTrip } from '@saltbush/core/api/sharing';
import {
  pointsRequestSchema,
  pullQuerySchema,
  type PullResponse,
  pushRequestSchema,
  type StoredRecords,
  SYNC_PAGE,
} from '@saltbush/core/api/sync';
import { summarizePoints } from '@saltbush/core/sharing/redact-tracks';
import { createSharedTrip } from '@saltbush/core/sharing/shared-trip';
import { applyPush } from '@saltbush/core/sync/apply-push';
import { encodePoints } from '@saltbush/core/sync/point-codec';
import { commitRecord } from '@saltbush/core/sync/store';
import { ZodError } from 'zod';
import { createMemorySyncStore, type MemorySyncStore, type RecordMaps } from './memory-sync-store';

interface FakeBackend {
  createAccount: () => Session;
  /** Stands in for `Services.fetch`; the URL's origin is ignored. */
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
}

function createErrorResponse(status: number, code: string, message: string): Response {
  return Response.json({ code, message }, { status });
}

function readPullPage(store: MemorySyncStore, afterRevision: number, pageSize: number): PullResponse {
  const revisions = (['profiles', 'trips', 'waypoints', 'routePlans', 'segments'] as const)
    .flatMap((collection) => store.listRecords(collection).map((record) => record.revision))
    .filter((revision) => revision > afterRevision)
    .sort((first, second) => first - second);
  const lastRevision = revisions.slice(0, pageSize).at(-1) ?? afterRevision;
  const isInPage = ({ revision }: { revision: number }): boolean =>
    revision > afterRevision && revision <= lastRevision;
  const content = {
    waypoints: store.listRecords('waypoints').filter(isInPage),
    routePlans: store.listRecords('routePlans').filter(isInPage),
    segments: store.listRecords('segments').filter(isInPage),
  };
  const parentIds = Object.values(content).flatMap((records) => records.map((record) => record.tripId));
  return {
    ...content,
    profiles: store.listRecords('profiles').filter(isInPage),
    trips: store
      .listRecords('trips')
      .filter((trip) => isInPage(trip) || (trip.revision > lastRevision && parentIds.includes(trip.id))),
    photos: [],
    cursor: String(lastRevision),
    hasMore: revisions.length > pageSize,
  };
}

function readSharedTrip(store: MemorySyncStore, trip: StoredRecords['trips']): SharedTrip {
  const isInTrip = ({ tripId }: { tripId: string | null }): boolean => tripId === trip.id;
  const trackBlocks = store
    .listRecords('segments')
    .filter(isInTrip)
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt))
    .map(({ id }) => store.getPoints(id))
    .map((points) => ({
      firstSeq: 0,
      summary: summarizePoints(points),
      encodedPoints: encodePoints(points),
    }));
  return createSharedTrip(
    {
      trip,
      trackBlocks,
      displayName: store.listRecords('profiles')[0]?.displayName ?? null,
      plan: store.listRecords('routePlans').find(isInTrip),
      waypoints: store.listRecords('waypoints').filter((waypoint) => isInTrip(waypoint) && !waypoint.deleted),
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
  switch (route) {
    case 'POST /sync/push':
      return Response.json(
        await applyPush(store, pushRequestSchema.parse(await request.json()), store.getRevision()),
      );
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

/** Push, pull and sharing in memory, on the same rules in core as the server. `pageSize` is the records per pull. */
export function createFakeBackend(pageSize: number = SYNC_PAGE.recordCount): FakeBackend {
  const records: RecordMaps = {
    profiles: new Map(),
    trips: new Map(),
    waypoints: new Map(),
    routePlans: new Map(),
    segments: new Map(),
  };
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
