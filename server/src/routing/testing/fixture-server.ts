import { expect } from 'vitest';
import { importFixtureMap } from '../../testing/fixture-map';
import { createTestServer } from '../../testing/test-server';
import { FIXTURE_FEATURES } from './fixture-networks';
import { expectConsistentRoute } from './route-invariants';

export const WEST_TO_EAST = '-2,0 22,0';
export let server;

/** For `beforeAll`: starts `server` on the fixture networks, and returns its teardown. */
export async function startFixtureServer() {
  server = await createTestServer();
  await importFixtureMap(server.context, FIXTURE_FEATURES);
  return server.close;
}

export const postRoute = (stops, options) =>
  server.sendRequest('POST', '/route', { body: { stops, profile: 'onroad', ...options } });
export const listNames = (route) => route.segments.map(({ name }) => name);
export const findWarning = (route, code) => route.warnings.find((warning) => warning.code === code);

export async function getRoute(stops, options) {
  const response = await postRoute(stops, options);
  expect(response.statusCode, response.body).toBe(200);
  expectConsistentRoute(response.json(), stops.length);
  return response.json();
}

export async function getRouteError(stops, options, statusCode = 422) {
  const response = await postRoute(stops, options);
  expect(response.statusCode, response.body).toBe(statusCode);
  return response.json();
}
