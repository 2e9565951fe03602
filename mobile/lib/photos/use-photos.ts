import { photoSchema } from '@saltbush/core/api/photos';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from '../auth/use-session';
import { useConnectivity } from '../runtime/use-connectivity';
import { useLocalQuery } from '../runtime/use-local-query';
import { useRuntime } from '../runtime/context';
import { useBlockedAuthors } from '../submissions/blocked-authors';
import { usePagedQuery } from '../submissions/use-paged-query';
import type { GalleryPhoto } from './gallery-photo';
import { applyPulledPhotos, listStoredPhotos, type PhotoFilter, type StoredPhoto } from './repository';

function useStoredPhotos(filter: PhotoFilter): (StoredPhoto & GalleryPhoto)[] | undefined {
  const { photoStorage } = useRuntime().services;
  const isSignedIn = Boolean(useSession().token);
  return useLocalQuery({
    queryKey: ['photos', filter, isSignedIn],
    tableNames: ['photos'],
    read: async (database) =>
      Promise.all(
        (await listStoredPhotos(database, filter)).map(async (photo) => ({
          ...photo,
          // An upload that a 401 interrupted waits for the next sign-in.
          status: photo.status === 'uploading' && !isSignedIn ? 'local' : photo.status,
          isOwn: true,
          localUri: photo.fileName && (await photoStorage.getFileUri(photo.fileName)),
          thumbnailUri: photo.thumbnailFileName && (await photoStorage.getFileUri(photo.thumbnailFileName)),
        })),
      ),
  }).data;
}

/** Oldest first. */
export function useTripPhotos(tripId: string): GalleryPhoto[] {
  const storedPhotos = useStoredPhotos({ tripId });
  return useMemo(() => storedPhotos?.filter(({ deleted }) => !deleted) ?? [], [storedPhotos]);
}

export interface PoiPhotos {
  /** Newest first. Offline, only those with a file on this device. */
  photos: GalleryPhoto[];
  query: UseInfiniteQueryResult;
}

/** The photos of `poiId`; when it is null, the traveller's own photos of every POI. */
export function usePoiPhotos(poiId: string | null): PoiPhotos {
  const { database, session } = useRuntime();
  const { isOnline } = useConnectivity();
  const { blockedIds } = useBlockedAuthors();
  const storedPhotos = useStoredPhotos({ poiId });
  const query = usePagedQuery({
    path: poiId ? `/pois/${poiId}/photos` : '/account/photos',
    query: { limit: 100 },
    itemSchema: photoSchema,
    onItems: (photos) =>
      applyPulledPhotos(
        database,
        photos.filter(({ ownerId }) => ownerId === session.store.getState().user?.id),
      ),
  });
  const photos = useMemo(() => {
    const storedById = new Map(storedPhotos?.map((photo) => [photo.id, photo]));
    const serverIds = new Set(query.data?.map(({ id }) => id));
    return [
      ...(storedPhotos ?? []).filter(({ id }) => !serverIds.has(id)),
      ...(query.data ?? []).map((photo) => ({ localUri: null, ...photo, ...storedById.get(photo.id) })),
    ].filter(
      ({ deleted, localUri, ownerId }) => !deleted && !blockedIds.has(ownerId) && (isOnline || localUri),
    );
  }, [storedPhotos, query.data, isOnline, blockedIds]);
  return { photos, query };
}
