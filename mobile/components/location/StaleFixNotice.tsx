import type { ReactElement } from 'react';
import { useStaleFixMessage } from '../../lib/location/use-stale-fix-message';
import { Notice } from '../ui/Notice';

/** Renders nothing while the position is current. */
export function StaleFixNotice(): ReactElement | null {
  const message = useStaleFixMessage();
  return message === null ? null : <Notice tone="warning" icon="time-outline" message={message} />;
}
