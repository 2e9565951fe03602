import { decodeTrackLines } from '@saltbush/core/tracks/track-geometry';
// A snapshot of the generated roads, which build-map.test.ts checks and `vitest --update` rewrites.
import geometry from './demo-drive.json';

/** The route of the simulated GPS. */
export const DEMO_DRIVE = { name: 'Hawker to Wilpena Pound', positions: decodeTrackLines(geometry).flat() };
