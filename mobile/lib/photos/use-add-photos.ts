import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useEffect, useRef, useState } from 'react';
import { UserFacingError } from '../feedback/errors';
import { useCurrentLocation } from '../location/use-current-location';
import { useRuntime } from '../runtime/context';
import type { Runtime } from '../runtime/runtime';
import type { PhotoOrigin, PickedImage } from '../services/photo-source';
import { writeSetting } from '../settings/settings';
import { addPhotos, convertImage, OPEN_PHOTO_REQUEST } from './add-photos';
import type { PhotoTarget } from './repository';

const PICKER_ERRORS: Record<PhotoOrigin, string> = {
  camera: 'The camera could not be opened. Choose a photo from your library instead.',
  library: 'That selection could not be opened. Choose photos only, such as JPEG or PNG files.',
};

interface PhotoAdder {
  pickPhotos: (origin: PhotoOrigin) => void;
  /** Null except while picked images are being stored. */
  progress: { completedCount: number; totalCount: number } | null;
}

async function ensureCameraAccess({ services, feedback }: Runtime): Promise<boolean> {
  if (await services.photoSource.requestCameraAccess()) return true;
  const isConfirmed = await feedback.requestConfirmation({
    title: 'Camera is turned off',
    message: 'Allow Saltbush to use the camera in Settings, or choose a photo from your library.',
    confirmLabel: 'Open Settings',
  });
  if (isConfirmed) await openSettings();
  return false;
}

function pickImages({ services }: Runtime, origin: PhotoOrigin): Promise<PickedImage[]> {
  return services.photoSource.pickImages(origin).catch((cause: unknown) => {
    throw new UserFacingError(PICKER_ERRORS[origin], { cause });
  });
}

/** For a form that stores its one photo on submission. `onPicked` receives a temporary JPEG. */
export function usePickPhoto(onPicked: (jpegUri: string) => void): (origin: PhotoOrigin) => void {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(origin: PhotoOrigin) {
      if (origin === 'camera' && !(await ensureCameraAccess(runtime))) return;
      const [image] = await pickImages(runtime, origin);
      if (image) onPicked(await convertImage(runtime.services.photoSource, image));
    },
  }).mutate;
}

/** Watches the position while mounted. `onAdded` is not called when the picker is cancelled. */
export function useAddPhotos(target: PhotoTarget, onAdded?: () => void): PhotoAdder {
  const runtime = useRuntime();
  const [progress, setProgress] = useState<PhotoAdder['progress']>(null);
  const { fix } = useCurrentLocation();
  const latestFix = useRef(fix);
  useEffect(() => void (latestFix.current = fix ?? latestFix.current), [fix]);

  const { mutate: pickPhotos } = useMutation({
    async mutationFn(origin: PhotoOrigin) {
      if (origin === 'camera' && !(await ensureCameraAccess(runtime))) return;
      const request = { target, isFromLibrary: origin === 'library' };
      // The picker does not wait for the database: a browser opens one only shortly after a tap.
      const [images] = await Promise.all([
        pickImages(runtime, origin),
        writeSetting(runtime.database, OPEN_PHOTO_REQUEST, { ...request, fix: latestFix.current }),
      ]);
      await addPhotos(runtime, images, { ...request, fix: latestFix.current }, (completedCount) =>
        setProgress({ completedCount, totalCount: images.length }),
      );
      await writeSetting(runtime.database, OPEN_PHOTO_REQUEST, null);
      if (images.length > 0) onAdded?.();
    },
    onSettled: () => setProgress(null),
  });
  return { pickPhotos, progress };
}
