import { expect, test } from 'vitest';
import { toRoutePath } from './link-path';

test.each([
  ['https://maps.example.com/app/shared/abc', '/shared/abc'],
  ['/app/pois/n12', '/pois/n12'],
  ['saltbush://shared/abc', 'saltbush://shared/abc'],
  ['/application', '/application'],
])('opens %s at %s', (link, expected) => {
  expect(toRoutePath(link)).toBe(expected);
});

test.each(['file:///Documents/Inbox/a.gpx', 'content://media/12'])('routes %s only at launch', (link) => {
  expect([toRoutePath(link, true), toRoutePath(link, false)]).toEqual(['/trips', null]);
});
