import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Notice, type NoticeProps } from '../ui/Notice';

/** A Notice with its action underneath, which leaves the full width to a message of several sentences. */
export function RouteNotice({ action, ...notice }: NoticeProps): ReactElement {
  return (
    <Column gap="xs">
      <Notice {...notice} />
      {action && <Button {...action} />}
    </Column>
  );
}
