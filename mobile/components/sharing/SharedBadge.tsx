import type { ReactElement } from 'react';
import { Badge } from '../ui/Badge';

export function SharedBadge({ shareToken }: { shareToken: string | null }): ReactElement | null {
  return shareToken ? <Badge label="Shared" icon="link" tone="success" /> : null;
}
