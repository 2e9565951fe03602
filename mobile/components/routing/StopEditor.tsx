import { isSamePlace } from '@saltbush/core/routing/plan';
import { moveStop, removeStop, type StopSlots } from '@saltbush/core/routing/stop-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../lib/theme/theme';
import { SPACING } from '../../lib/theme/tokens';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Chip, HorizontalList } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { StopNumber } from './StopNumber';

const ROW_HEIGHT = 52;

interface Props {
  stops: StopSlots;
  /** One line per leg, shown under the stop that ends it. */
  legDescriptions: readonly string[];
  /** Asks for the place of the stop at `stopIndex`; `stops.length` adds one. */
  onChoose: (stopIndex: number) => void;
  onChange: (computeStops: (stops: StopSlots) => StopSlots) => void;
}

export function StopEditor({ stops, legDescriptions, onChoose, onChange }: Props): ReactElement {
  const styles = useStyles();
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const [start, destination] = [stops[0], stops.at(-1)];

  function renderActions(index: number): ReactElement {
    function moveTo(toIndex: number): void {
      onChange((current) => moveStop(current, index, toIndex));
      setExpandedIndex(toIndex);
    }
    function handleRemove(): void {
      onChange((current) => removeStop(current, index));
      setExpandedIndex(null);
    }
    return (
      <Row gap="sm" style={styles.actions}>
        <Button
          fill
          icon="arrow-up"
          label="Up"
          accessibilityLabel="Move up"
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <Button
          fill
          icon="arrow-down"
          label="Down"
          accessibilityLabel="Move down"
          disabled={index === stops.length - 1}
          onPress={() => moveTo(index + 1)}
        />
        <Button fill icon="trash-outline" label="Remove" onPress={handleRemove} />
      </Row>
    );
  }

  return (
    <Column gap="xs">
      <RowGroup>
        {stops.map((stop, index) => {
          const isExpanded = stop !== null && index === expandedIndex;
          return (
            <View
              key={index}
              role="group"
              aria-label={`Stop ${index + 1}`}
              style={isExpanded && styles.expanded}
            >
              <ListRow
                title={stop?.label ?? (index === 0 ? 'Choose a start' : 'Choose a destination')}
                subtitle={legDescriptions[index - 1]}
                minHeight={ROW_HEIGHT}
                leading={<StopNumber stopIndex={index} stopCount={stops.length} isEmpty={!stop} />}
                trailing={stop ? null : <Icon name="search" size={20} color="accentText" />}
                onPress={() => onChoose(index)}
                accessory={
                  stop && (
                    <IconButton
                      icon={isExpanded ? 'chevron-up' : 'ellipsis-horizontal'}
                      label={`Move or remove stop ${index + 1}`}
                      onPress={() => setExpandedIndex(isExpanded ? null : index)}
                    />
                  )
                }
              />
              {isExpanded && renderActions(index)}
            </View>
          );
        })}
      </RowGroup>
      {start && destination && (
        <HorizontalList>
          <Chip icon="add" label="Add stop" onPress={() => onChoose(stops.length)} />
          <Chip
            icon="swap-vertical"
            label="Reverse"
            onPress={() => onChange((current) => [...current].reverse())}
          />
          {!isSamePlace(start, destination) && (
            <Chip label="Return to start" onPress={() => onChange((current) => [...current, start])} />
          )}
        </HorizontalList>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  expanded: { backgroundColor: colors.inset },
  actions: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
}));
