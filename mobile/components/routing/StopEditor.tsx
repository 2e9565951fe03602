import type { RouteProfile, RouteStop } from '@saltbush/core/api/routing';
import { createStop, isSamePlace } from '@saltbush/core/routing/plan';
import { listStopNumbers } from '@saltbush/core/routing/plan-days';
import {
  findStopIndex,
  insertStop,
  listStopRows,
  moveStop,
  removeStop,
  reverseStops,
  type StopSlots,
  updateStop,
} from '@saltbush/core/routing/stop-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Chip, HorizontalList } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { ReorderableRows } from './ReorderableRows';
import { getStopTitle, ShapingPointsRow, StopDetails } from './StopList';
import { StopNumber } from './StopNumber';
import { StopOptions } from './StopOptions';

const ROW_HEIGHT = 52;
/** A sheet cannot virtualise its rows, and every edit renders them again. */
const PAGE_SIZE = 30;

interface Props {
  stops: StopSlots;
  planProfile: RouteProfile;
  /** One line per leg, shown under the stop that ends it. */
  legDescriptions: readonly string[];
  /** Prompts for the location of the stop at `stopIndex`, or with null of a new one. */
  onChoose: (stopIndex: number | null) => void;
  onChange: (computeStops: (stops: StopSlots) => StopSlots) => void;
}

export function StopEditor({ stops, planProfile, legDescriptions, onChoose, onChange }: Props): ReactElement {
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const [chosenPageStart, setChosenPageStart] = useState(0);
  const [expandedPoints, setExpandedPoints] = useState<RouteStop[]>([]);
  const rows = listStopRows(stops, expandedPoints);
  const [start, destination] = [stops[0], stops.at(-1)];
  const stopNumbers = listStopNumbers(stops);
  const pageStarts = [...rows.keys()].filter((index) => index % PAGE_SIZE === 0);
  const pageStart = Math.min(chosenPageStart, pageStarts.at(-1) ?? 0);

  /** The stored stops can be ahead of those on screen, so the stop is looked up again. */
  function editStop(
    index: number,
    computeStops: (current: StopSlots, currentIndex: number) => StopSlots,
  ): void {
    onChange((current) => {
      const currentIndex = findStopIndex(current, stops[index] ?? null, index);
      return currentIndex < 0 ? current : computeStops(current, currentIndex);
    });
  }

  function moveRow(fromRowIndex: number, toRowIndex: number): void {
    const fromIndex = rows[fromRowIndex]!.firstIndex;
    const toIndex = rows[toRowIndex]![toRowIndex < fromRowIndex ? 'firstIndex' : 'lastIndex'];
    editStop(fromIndex, (current, index) => moveStop(current, index, toIndex));
    setExpandedIndex(fromIndex === expandedIndex ? toIndex : null);
    setChosenPageStart(toRowIndex - (toRowIndex % PAGE_SIZE));
  }

  function getPageLabel(firstRowIndex: number): string {
    const numbers = stopNumbers
      .slice(rows[firstRowIndex]!.firstIndex, rows[firstRowIndex + PAGE_SIZE]?.firstIndex)
      .filter(Boolean);
    return [...new Set([numbers[0], numbers.at(-1)])].join('–') || 'Shaping points';
  }

  function renderRow(rowIndex: number, handle: ReactElement): ReactElement {
    const { firstIndex: index, lastIndex } = rows[rowIndex]!;
    if (lastIndex > index) {
      const points = stops.slice(index, lastIndex + 1).filter((stop) => stop !== null);
      return (
        <ShapingPointsRow
          stops={points}
          minHeight={ROW_HEIGHT}
          trailing={<Icon name="chevron-down" size={18} color="textTertiary" />}
          onPress={() => setExpandedPoints(points)}
        />
      );
    }
    const stop = stops[index] ?? null;
    const isExpanded = stop !== null && index === expandedIndex;
    const isLast = index === stops.length - 1;
    const name = stopNumbers[index] ? `Stop ${stopNumbers[index]}` : 'Shaping point';
    return (
      <View role="group" aria-label={name}>
        <ListRow
          title={stop ? getStopTitle(stop) : index === 0 ? 'Choose a start' : 'Choose a destination'}
          subtitle={legDescriptions[index - 1]}
          minHeight={ROW_HEIGHT}
          leading={<StopNumber stop={stop} stopNumber={stopNumbers[index]} isLast={isLast} />}
          trailing={stop ? null : <Icon name="search" size={20} color="accentText" />}
          onPress={() => onChoose(index)}
          accessory={
            stop && (
              <>
                {stops.length > 2 && handle}
                <IconButton
                  icon={isExpanded ? 'chevron-up' : 'ellipsis-horizontal'}
                  label={`Options for ${name.toLowerCase()}`}
                  onPress={() => setExpandedIndex(isExpanded ? null : index)}
                />
              </>
            )
          }
        >
          {stop && <StopDetails stop={stop} planProfile={planProfile} />}
        </ListRow>
        {isExpanded && (
          <StopOptions
            stop={stop}
            isFirst={index === 0}
            isLast={isLast}
            planProfile={planProfile}
            onChange={(computeChanges) =>
              editStop(index, (current, currentIndex) =>
                updateStop(current, currentIndex, computeChanges(current[currentIndex] ?? stop)),
              )
            }
            onMove={(offset) => moveRow(rowIndex, rowIndex + offset)}
            onRemove={() => {
              editStop(index, removeStop);
              setExpandedIndex(null);
            }}
          />
        )}
      </View>
    );
  }

  return (
    <Column gap="xs">
      {pageStarts.length > 1 && (
        <Row gap="xs" wrap role="group" aria-label="Stops to list">
          {pageStarts.map((index) => (
            <Chip
              key={index}
              label={getPageLabel(index)}
              isSelected={index === pageStart}
              onPress={() => setChosenPageStart(index)}
            />
          ))}
        </Row>
      )}
      <ReorderableRows
        indexes={[...rows.keys()].slice(pageStart, pageStart + PAGE_SIZE)}
        renderRow={renderRow}
        onMove={moveRow}
      />
      {start && destination && (
        <HorizontalList>
          <Chip icon="add" label="Add stop" onPress={() => onChoose(null)} />
          <Chip icon="swap-vertical" label="Reverse" onPress={() => onChange(reverseStops)} />
          {!isSamePlace(start, destination) && (
            <Chip
              label="Return to start"
              onPress={() =>
                onChange((current) =>
                  insertStop(
                    current,
                    current.length,
                    createStop(start.kind, start, start.label, start.refId),
                  ),
                )
              }
            />
          )}
        </HorizontalList>
      )}
    </Column>
  );
}
