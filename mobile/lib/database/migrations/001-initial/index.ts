import { ACCOUNTS_SCHEMA } from './accounts';
import { CONDITIONS_SCHEMA } from './conditions';
import { OFFLINE_SCHEMA } from './offline';
import { PHOTOS_SCHEMA } from './photos';
import { POIS_SCHEMA } from './pois';
import { PRODUCTS_SCHEMA } from './products';
import { RECORDING_SCHEMA } from './recording';
import { REVIEWS_SCHEMA } from './reviews';
import { ROUTING_SCHEMA } from './routing';
import { SEARCH_SCHEMA } from './search';
import { SYNC_SCHEMA } from './sync';
import { TRACKS_SCHEMA } from './tracks';
import { TRIPS_SCHEMA } from './trips';
import { WAYPOINTS_SCHEMA } from './waypoints';
import { WORDS_SCHEMA } from './words';

/** Column names are camelCase, so that a row has the field names of its record. */
export const INITIAL_SCHEMA = [
  ACCOUNTS_SCHEMA,
  PRODUCTS_SCHEMA,
  WORDS_SCHEMA,
  TRIPS_SCHEMA,
  PHOTOS_SCHEMA,
  WAYPOINTS_SCHEMA,
  RECORDING_SCHEMA,
  TRACKS_SCHEMA,
  CONDITIONS_SCHEMA,
  POIS_SCHEMA,
  REVIEWS_SCHEMA,
  SEARCH_SCHEMA,
  OFFLINE_SCHEMA,
  ROUTING_SCHEMA,
  SYNC_SCHEMA,
].join('\n');
