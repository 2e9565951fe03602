import type { SearchResult } from '@saltbush/core/api/search';
import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { MenuAction } from '../../components/ui/ActionMenu';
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
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <SearchView
        title={title}
        shortcuts={shortcuts.map((shortcut) => ({
          ...shortcut,
          onPress: () => closeAndRun(shortcut.onPress),
        }))}
        onSelect={(result) => closeAndRun(() => onSelect(result))}
        onBack={onClose}
      />
    </Modal>
  );
}
