import type { LatLon } from '@saltbush/core/api/common';
import { LIMITS } from '@saltbush/core/api/limits';
import type { NamedArea } from '@saltbush/core/api/offline';
import { type ReactElement, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useNamedAreas } from '../../lib/offline/use-named-areas';
import { Dialog } from '../ui/Dialog';
import { QueryContent } from '../ui/QueryContent';
import { StatePanel } from '../ui/StatePanel';
import { TextField } from '../ui/TextField';
import { NamedAreaRows } from './NamedAreaRows';

const SEARCH_DELAY_MS = 200;

interface Props {
  near: LatLon | null;
  onSelect: (area: NamedArea) => void;
  onClose: () => void;
}

export function NamedAreaDialog({ near, onSelect, onClose }: Props): ReactElement {
  const [text, setText] = useState('');
  const query = useNamedAreas(useDebounce(text, SEARCH_DELAY_MS)[0], near);
  return (
    <Dialog title="Find an area" onClose={onClose}>
      <TextField
        label="State, national park or town"
        isLabelHidden
        placeholder="State, national park or town"
        icon="search-outline"
        autoFocus
        autoCorrect={false}
        maxLength={LIMITS.searchTextLength}
        value={text}
        onChangeText={setText}
      />
      <QueryContent query={query}>
        {(areas) =>
          areas.length > 0 ? (
            <NamedAreaRows areas={areas} onSelect={onSelect} />
          ) : (
            <StatePanel
              icon="search-outline"
              tone="neutral"
              title="No such area"
              message="Try a nearby town, or draw a box instead."
            />
          )
        }
      </QueryContent>
    </Dialog>
  );
}
