export type PhotoOrigin = 'camera' | 'library';

/** An image in the picker's cache, which the system may clear at any time. */
export interface PickedImage {
  uri: string;
  width: number;
  height: number;
  fileName?: string | null;
  exif?: Record<string, unknown> | null;
}

export interface PhotoSource {
  requestCameraAccess: () => Promise<boolean>;
  /** Resolves to an empty list when cancelled. */
  pickImages: (origin: PhotoOrigin) => Promise<PickedImage[]>;
  /** The result of a picker during which Android ended the app's process. */
  recoverImages: () => Promise<PickedImage[]>;
  /**
   * Resolves to the URI of a temporary JPEG or, on a phone, of a WebP when the image may be transparent. `size`
   * gives one dimension; null keeps the image's own.
   */
  convertToJpeg: (uri: string, size: { width: number } | { height: number } | null) => Promise<string>;
}
