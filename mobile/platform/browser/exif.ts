import { load } from 'exifreader';
import type { PhotoSource, PickedImage } from '../../lib/services/photo-source';

/** The tags under the names that the native pickers use. */
async function readExif(uri: string): Promise<PickedImage['exif']> {
  const { exif, gps } = load(await (await fetch(uri)).arrayBuffer(), { expanded: true });
  return {
    GPSLatitude: gps?.Latitude,
    GPSLongitude: gps?.Longitude,
    DateTimeOriginal: exif?.DateTimeOriginal?.description,
    OffsetTimeOriginal: exif?.OffsetTimeOriginal?.description,
  };
}

/** expo-image-picker returns no EXIF data in the browser. */
export function addExifReader(source: PhotoSource): PhotoSource {
  return {
    ...source,
    async pickImages(origin) {
      const images: PickedImage[] = [];
      for (const image of await source.pickImages(origin)) {
        // An unreadable file is reported when it is converted.
        images.push({ ...image, exif: await readExif(image.uri).catch(() => null) });
      }
      return images;
    },
  };
}
