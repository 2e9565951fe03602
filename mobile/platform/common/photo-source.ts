import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PhotoSource } from '../../lib/services/photo-source';

const JPEG_QUALITY = 0.82;
const TRANSPARENT_FORMAT_URI = /\.(png|gif|webp)$/i;
/** The iOS picker resolves before its dismissal ends, and a modal closed under it meanwhile stays on screen. */
const PICKER_DISMISSAL_MS = 700;

export function createPhotoSource(): PhotoSource {
  return {
    requestCameraAccess: async () => (await requestCameraPermissionsAsync()).granted,
    async pickImages(origin) {
      const { assets } = await (origin === 'camera'
        ? launchCameraAsync({ mediaTypes: ['images'] })
        : launchImageLibraryAsync({
            mediaTypes: ['images'],
            allowsMultipleSelection: true,
            exif: true,
            preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
          }));
      if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
      return assets ?? [];
    },
    async recoverImages() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? (result.assets ?? []) : [];
    },
    async convertToJpeg(uri, size) {
      const context = ImageManipulator.manipulate(uri);
      let image = await (size ? context.resize(size) : context).renderAsync();
      // JPEG encoders turn transparency black. Only the browser can draw a background; elsewhere the server does.
      if (Platform.OS === 'web') {
        const { width, height } = image;
        image.release();
        image = await context.extent({ width, height, backgroundColor: 'white' }).renderAsync();
      }
      const format = TRANSPARENT_FORMAT_URI.test(uri) ? SaveFormat.WEBP : SaveFormat.JPEG;
      const result = await image.saveAsync({ format, compress: JPEG_QUALITY });
      // Each holds a decoded bitmap, and a selection can have hundreds of photos.
      context.release();
      image.release();
      return result.uri;
    },
  };
}
