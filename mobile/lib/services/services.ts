import type { Billing } from './billing';
import type { ChunkStorage } from './chunk-storage';
import type { DeviceStatus, Unsubscribe } from './device-status';
import type { FileTransfer } from './file-transfer';
import type { ImageryPacks } from './imagery-packs';
import type { LocationProvider } from './location-provider';
import type { MapRenderer } from './map-renderer';
import type { PagePrinter } from './page-printer';
import type { PhotoSource } from './photo-source';
import type { PhotoStorage } from './photo-storage';
import type { PhotoViewer } from './photo-viewer';
import type { SqlConnection } from './sql-connection';

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

/** Opens the system's share sheet, or copies `text` where there is none. */
export type ShareText = (text: string) => Promise<'shared' | 'copied' | 'cancelled'>;

/** Until unsubscribed, the system's Back calls the newest `listener` instead of navigating. */
export type InterceptBack = (listener: () => void) => Unsubscribe;

/** Everything that differs between the phone, the browser and development. An entry point supplies it. */
export interface Services {
  /** The backend's origin, without a trailing slash. */
  apiUrl: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  getTimeMs: () => number;
  createId: () => string;
  openDatabase: () => Promise<SqlConnection>;
  deviceStatus: DeviceStatus;
  tokenStorage: TokenStorage;
  shareText: ShareText;
  interceptBack: InterceptBack;
  fileTransfer: FileTransfer;
  locationProvider: LocationProvider;
  MapRenderer: MapRenderer;
  chunkStorage: ChunkStorage;
  /** Null where the renderer cannot show Mapbox imagery, as in the browser. */
  imageryPacks: ImageryPacks | null;
  /** Only the browser has one. */
  pagePrinter?: PagePrinter;
  photoSource: PhotoSource;
  photoStorage: PhotoStorage;
  PhotoViewer: PhotoViewer;
  billing: Billing;
}
