import type { SearchResult } from '@saltbush/core/api/search';
import type { ReactElement } from 'react';
import type { MenuAction } from '../../components/ui/ActionMenu';
import { ModalWindow } from '../../components/ui/ModalWindow';
import { SearchView } from './SearchView';

interface Props {
  title: string;
  /** Rows shown before anything is typed, such as Home. */
  shortcuts?: readonly MenuAction[];
  onSelect: (result: SearchResult) => void;
  onClose: () => void;
}

/** A full-screen search, open while mounted. Choosing a result or a shortcut calls `onClose` first. */
export function PlacePicker({ title, shortcuts = [], onSelect, onClose }: Props): ReactElement {
  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }
  return (
    <ModalWindow label={title} onRequestClose={onClose}>
      <SearchView
        title={title}
        shortcuts={shortcuts.map((shortcut) => ({
          ...shortcut,
          onPress: () => closeAndRun(shortcut.onPress),
        }))}
        onSelect={(result) => closeAndRun(() => onSelect(result))}
        onBack={onClose}
      />
    </ModalWindow>
  );
}
