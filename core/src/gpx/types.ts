import type { LatLon } from '../api/common';

export interface GpxPoint extends LatLon {
  /** Empty when absent, as is `note`. */
  name: string;
  note: string;
  /** Epoch milliseconds. */
  t: number | null;
}

/** Everything in a GPX file except its tracks. */
export interface GpxHeader {
  name: string;
  notes: string;
  waypoints: GpxPoint[];
  routes: GpxPoint[][];
}

/** A file that cannot be imported. The message is written for the traveller. */
export class GpxError extends Error {}
