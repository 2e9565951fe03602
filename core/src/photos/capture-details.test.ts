import { expect, it } from 'vitest';
import { resolveCaptureDetails } from './capture-details';

const NOW = '2027-07-01T04:00:00.000Z';
const NOW_MS = Date.parse(NOW);
const FIX = { lat: -31.5, lon: 138.6, t: NOW_MS - 5000 };

it.each([{}, { GPSLatitude: 0, GPSLongitude: 0, DateTimeOriginal: '0000:00:00 00:00:00' }])(
  'uses the fix and the current time for EXIF %j',
  (exif) => {
    expect(resolveCaptureDetails(exif, FIX, NOW_MS)).toEqual({ lat: -31.5, lon: 138.6, takenAt: NOW });
  },
);

it.each([25.9, -25.9])('prefers the EXIF position, with southern latitude %d', (GPSLatitude) => {
  const exif = { GPSLatitude, GPSLatitudeRef: 'S', GPSLongitude: 139.35, GPSLongitudeRef: 'E' };
  expect(resolveCaptureDetails(exif, FIX, NOW_MS)).toMatchObject({ lat: -25.9, lon: 139.35 });
});

it('does not geotag an older photo with the current fix', () => {
  const exif = { DateTimeOriginal: '2027:06:30 17:30:00', OffsetTimeOriginal: '+09:30' };
  expect(resolveCaptureDetails(exif, FIX, NOW_MS)).toEqual({
    lat: null,
    lon: null,
    takenAt: '2027-06-30T08:00:00.000Z',
  });
});

it('ignores a fix that is ten minutes old', () => {
  expect(resolveCaptureDetails({}, { ...FIX, t: NOW_MS - 600_000 }, NOW_MS).lat).toBeNull();
});

it.each([
  [{}, null],
  [{ DateTimeOriginal: '2027:07:01 09:00:00', OffsetTimeOriginal: '+00:00' }, null],
  [{ DateTimeOriginal: '2027:07:01 03:59:00', OffsetTimeOriginal: '+00:00' }, -31.5],
])('gives a library image with EXIF %j the latitude %s', (exif, expectedLat) => {
  expect(resolveCaptureDetails(exif, FIX, NOW_MS, true).lat).toBe(expectedLat);
});
