import type { GalleryPhoto } from '../../lib/photos/gallery-photo';
import { describeRejection, type SubmissionStatus } from '../submissions/StatusBadge';

/** The status that needs a badge, if any. Photos of a private trip are not moderated. */
export function getNotableStatus(
  { status, uploadError }: GalleryPhoto,
  isPrivate = false,
): SubmissionStatus | null {
  if (uploadError) return 'failed';
  if (isPrivate) return status === 'uploading' ? status : null;
  return status && status !== 'approved' ? status : null;
}

export function describePhotoProblem({ status, rejectionReason, uploadError }: GalleryPhoto): string | null {
  return status === 'rejected' ? describeRejection(rejectionReason) : (uploadError ?? null);
}
