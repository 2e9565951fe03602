import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { importFixtureMap } from './fixture-map';
import { createTestServer } from './test-server';

const CAMPSITE_COUNT = 40;

/** Campsites n1 to n40, so that each test of a file can use its own. */
export const CAMPSITE_FEATURES = Array.from({ length: CAMPSITE_COUNT }, (_value, index) => ({
  id: index + 1,
  tags: { tourism: 'camp_site', name: `Camp ${index + 1}` },
  point: [138.5 + index / 100, -31.5],
}));

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#C4552A' } });
}

/** Adds request helpers for reviews, photos and moderation to a test server or browser-test backend. */
export async function addCommunityHelpers(server) {
  const { sendRequest } = server;
  const moderator = await server.createAccount({ role: 'moderator' });
  return {
    ...server,
    moderator,
    getJson: async (url, account) => (await sendRequest('GET', url, { account })).json(),
    submitReview: async (account, poiId, body) =>
      (await sendRequest('POST', `/pois/${poiId}/reviews`, { account, body })).json(),
    sendDecision: ({ id, revision }, decision, reason) =>
      sendRequest('POST', `/moderation/${id}`, { account: moderator, body: { decision, reason, revision } }),
    listQueue: async (query = '') =>
      (await sendRequest('GET', `/moderation/queue?limit=100${query}`, { account: moderator })).json().items,
    async uploadPhoto(account, { file, ...fields } = {}) {
      const body = new FormData();
      if (file !== null)
        body.append('file', new Blob([file ?? (await createImage().jpeg().toBuffer())]), 'photo.jpg');
      for (const [name, value] of Object.entries(fields)) body.append(name, String(value));
      return sendRequest('POST', '/photos', { account, body });
    },
    async createTrip(account, name = 'Gammon Ranges') {
      const trip = {
        id: randomUUID(),
        name,
        notes: '',
        state: 'planned',
        deleted: false,
        updatedAt: new Date().toISOString(),
        baseRevision: null,
      };
      await sendRequest('POST', '/sync/push', { account, body: { trips: [trip] } });
      return trip.id;
    },
  };
}

export async function createCommunityServer(features = CAMPSITE_FEATURES) {
  const server = await createTestServer();
  const map = await importFixtureMap(server.context, features);
  let usedPoiCount = 0;
  return { ...(await addCommunityHelpers(server)), map, allocatePoiId: () => `n${++usedPoiCount}` };
}
