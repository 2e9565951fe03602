import type { GalleryPhoto } from '../../lib/photos/gallery-photo';
import { describeRejection, type SubmissionStatus } from '../submissions/StatusBadge';

/** The status that needs a badge, if any. A trip's photo is moderated only if it is shared, which one without a position may not be. */
export function getBadgeStatus(
  { status, uploadError, tripId, lat }: GalleryPhoto,
  isPrivate = false,
): SubmissionStatus | null {
  if (uploadError) return 'failed';
  if (isPrivate) return status === 'uploading' ? status : null;
  if (tripId && lat === null && status === 'pending') return null;
  return status && status !== 'approved' ? status : null;
}

export function describePhotoProblem({ status, rejectionReason, uploadError }: GalleryPhoto): string | null {
  return status === 'rejected' ? describeRejection(rejectionReason) : (uploadError ?? null);
}
