import { parseISO } from 'date-fns/parseISO';
import { type LatLon, latLonSchema } from '../api/common';

/** A fix describes a photo only when the two are this close in time. */
const MAX_FIX_OFFSET_MS = 120_000;

type Exif = Record<string, unknown>;

export interface CaptureDetails {
  lat: number | null;
  lon: number | null;
  takenAt: string;
}

/** iOS reports a magnitude with a hemisphere; Android reports a signed value, and may add the hemisphere. */
function readCoordinate(value: unknown, hemisphere: unknown): number {
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(Number(value)) : Number(value);
}

function readExifPosition(exif: Exif): LatLon | null {
  const { data: position } = latLonSchema.safeParse({
    lat: readCoordinate(exif.GPSLatitude, exif.GPSLatitudeRef),
    lon: readCoordinate(exif.GPSLongitude, exif.GPSLongitudeRef),
  });
  // Android redacts a position by zeroing it.
  return position && (position.lat !== 0 || position.lon !== 0) ? position : null;
}

/** A time without `OffsetTimeOriginal` is read in the device's time zone. */
function readExifTimeMs({ DateTimeOriginal: dateTime, OffsetTimeOriginal: offset }: Exif): number | null {
  if (typeof dateTime !== 'string') return null;
  const timeMs = parseISO(`${dateTime.replace(/^(\d+):(\d+):/, '$1-$2-')}${offset ?? ''}`).getTime();
  return timeMs > 0 ? timeMs : null;
}

/**
 * Uses the image's own time and position where it has them, and otherwise `nowMs` and `fix`. A library image
 * without a time may have been taken anywhere, such as at Home, so it never takes `fix`.
 */
export function resolveCaptureDetails(
  exif: Exif,
  fix: (LatLon & { t: number }) | null,
  nowMs: number,
  isFromLibrary = false,
): CaptureDetails {
  const capturedAtMs = readExifTimeMs(exif) ?? (isFromLibrary ? null : nowMs);
  const isFixConcurrent = fix && capturedAtMs && Math.abs(capturedAtMs - fix.t) <= MAX_FIX_OFFSET_MS;
  const position = readExifPosition(exif) ?? (isFixConcurrent ? fix : null);
  const takenAtMs = Math.min(capturedAtMs ?? nowMs, nowMs);
  return {
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    takenAt: new Date(takenAtMs).toISOString(),
  };
}
