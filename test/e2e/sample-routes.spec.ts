import { expect, test } from '../support/fixtures';

const ADELAIDE = { lat: -34.9235, lon: 138.5995 };
const OODNADATTA = { lat: -27.547, lon: 135.447 };
const BIRDSVILLE = { lat: -25.898, lon: 139.352 };

test('routes to Birdsville on the sample map are within the expected ranges', async ({ backend }) => {
  async function getRoute(start, profile, departureDate) {
    const body = { stops: [start, BIRDSVILLE], profile, departureDate };
    const route = (await backend.sendRequest('POST', '/route', { body })).json();
    return {
      ...route,
      roadNames: route.segments.map(({ name }) => name),
      fuelTowns: route.services.filter(({ category }) => category === 'fuel').map(({ town }) => town),
      messages: Object.fromEntries(route.warnings.map(({ code, message }) => [code, message])),
    };
  }

  const fromAdelaide = await getRoute(ADELAIDE, 'onroad');
  expect(fromAdelaide.distanceM / 1_190_000).toBeCloseTo(1, 1);
  expect(fromAdelaide.unsealedM / 517_000).toBeCloseTo(1, 1);
  expect(fromAdelaide.durationS / 3600).toBeCloseTo(16, -0.5);

  const onroad = await getRoute(OODNADATTA, 'onroad', '2030-07-01');
  expect(onroad.fuelTowns).toContain('Marree');
  expect(onroad.roadNames).not.toContain('French Line');

  const inJuly = await getRoute(OODNADATTA, 'offroad', '2030-07-01');
  expect(inJuly.roadNames).toContain('French Line');
  expect(inJuly.messages.permit_required).toContain('French Line');
  expect(inJuly.messages.seasonal_closure).toContain('1 December to 15 March');

  const inJanuary = await getRoute(OODNADATTA, 'offroad', '2030-01-10');
  expect(inJanuary.roadNames).not.toContain('French Line');
  expect(inJanuary.messages.closure_avoided).toContain('1 December to 15 March');
});
