import type { ReactElement } from 'react';
import { RowGroup } from './Card';
import { Dialog } from './Dialog';
import { ListRow, type ListRowProps } from './ListRow';
import { MODAL_DISMISSAL_MS } from './ModalWindow';

export type MenuAction = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'> & {
  onPress: () => void;
};

/** A dialog of actions. Choosing one closes it. */
export function ActionMenu({
  title,
  actions,
  onClose,
}: {
  title: string;
  actions: MenuAction[];
  onClose: () => void;
}): ReactElement {
  return (
    <Dialog title={title} onClose={onClose}>
      <RowGroup>
        {actions.map(({ onPress, ...action }) => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => {
              onClose();
              // The action may present the system's share sheet.
              if (MODAL_DISMISSAL_MS > 0) setTimeout(() => onPress(), MODAL_DISMISSAL_MS);
              else onPress();
            }}
          />
        ))}
      </RowGroup>
    </Dialog>
  );
}
