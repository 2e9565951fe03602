import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useEffect, useRef, useState } from 'react';
import { UserFacingError } from '../feedback/errors';
import { useCurrentLocation } from '../location/use-current-location';
import { useRuntime } from '../runtime/context';
import type { Runtime } from '../runtime/runtime';
import type { PhotoOrigin } from '../services/photo-source';
import { writeSetting } from '../settings/settings';
import { readTrip } from '../trips/repository';
import { addPhotos, OPEN_PHOTO_REQUEST, type PhotoRequest } from './add-photos';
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
    confirmLabel: 'Open settings',
  });
  if (isConfirmed) await openSettings();
  return false;
}

/** A library image may come from anywhere, so it takes the current position only during a recording. */
async function shouldGeotag(
  { database }: Runtime,
  target: PhotoTarget,
  origin: PhotoOrigin,
): Promise<boolean> {
  if (origin === 'camera') return true;
  const trip = 'tripId' in target ? await readTrip(database, target.tripId) : null;
  return trip?.state === 'recording' || trip?.state === 'paused';
}

/** Resolves to whether the request's images are geotagged. */
async function saveOpenRequest(
  runtime: Runtime,
  { target, fix }: PhotoRequest,
  origin: PhotoOrigin,
): Promise<boolean> {
  const isGeotagged = await shouldGeotag(runtime, target, origin);
  await writeSetting(runtime.database, OPEN_PHOTO_REQUEST, { target, fix: isGeotagged ? fix : null });
  return isGeotagged;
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
      // The picker does not wait for the database: a browser opens one only shortly after a tap.
      const [images, isGeotagged] = await Promise.all([
        runtime.services.photoSource.pickImages(origin).catch((cause: unknown) => {
          throw new UserFacingError(PICKER_ERRORS[origin], { cause });
        }),
        saveOpenRequest(runtime, { target, fix: latestFix.current }, origin),
      ]);
      await addPhotos(
        runtime,
        images,
        { target, fix: isGeotagged ? latestFix.current : null },
        (completedCount) => setProgress({ completedCount, totalCount: images.length }),
      );
      await writeSetting(runtime.database, OPEN_PHOTO_REQUEST, null);
      if (images.length > 0) onAdded?.();
    },
    onSettled: () => setProgress(null),
  });
  return { pickPhotos, progress };
}
