import type { ComponentProps, ReactElement } from 'react';
import { Badge } from '../ui/Badge';

const STATUS_BADGES = {
  local: { label: 'Not sent yet', tone: 'neutral', icon: 'cloud-upload-outline' },
  uploading: { label: 'Uploading', tone: 'accent', icon: 'cloud-upload-outline' },
  failed: { label: 'Not accepted', tone: 'error', icon: 'alert-circle-outline' },
  pending: { label: 'Pending', tone: 'warning', icon: 'time-outline' },
  approved: { label: 'Published', tone: 'success', icon: 'checkmark' },
  rejected: { label: 'Rejected', tone: 'error', icon: 'close-circle-outline' },
} satisfies Record<string, ComponentProps<typeof Badge>>;

export type SubmissionStatus = keyof typeof STATUS_BADGES;

export function getStatusLabel(status: SubmissionStatus): string {
  return STATUS_BADGES[status].label;
}

export function describeRejection(reason: string | null | undefined): string {
  return reason ? `Reason: ${reason}` : 'The moderator gave no reason.';
}

export function StatusBadge({ status }: { status: SubmissionStatus }): ReactElement {
  return <Badge {...STATUS_BADGES[status]} />;
}
