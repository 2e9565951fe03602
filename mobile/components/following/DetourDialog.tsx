import { type Course, type CourseSpan, getCoursePoint } from '@saltbush/core/following/course';
import { getRoadName } from '@saltbush/core/routing/segments';
import { type ReactElement, type ReactNode, useState } from 'react';
import { isTransientError } from '../../lib/api/errors';
import { describeError } from '../../lib/feedback/errors';
import type { DetourRequest } from '../../lib/following/detours';
import { useDetour, useDetourDecision, useFollowerAction } from '../../lib/following/queries';
import type { Guidance } from '../../lib/following/route-follower';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Chip, HorizontalList } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SkeletonRows } from '../ui/Skeleton';
import { StatePanel } from '../ui/StatePanel';
import { SwitchRow } from '../ui/SwitchRow';
import { DetourPreview } from './DetourPreview';
import type { LatLon } from '@saltbush/core/api/common';

/** A traveller stops short of a blockage, and a junction between the two must stay usable. */
const BLOCKAGE_AHEAD: CourseSpan = { startM: 100, endM: 160 };
const ROAD_CHOICE_COUNT = 4;
const MIN_ROAD_CHOICE_M = 1_000;
const RETURN_OPTIONS = [
  { value: 'route', label: 'Back to the route' },
  { value: 'stop', label: 'To the next stop' },
] as const;

interface Props {
  guidance: Guidance;
  onClose: () => void;
}

interface SearchProps extends Props {
  title: string;
  request: DetourRequest;
  /** A blockage to report once the traveller has chosen what to do. */
  reportPoint?: LatLon | null;
  /** Controls that change `request`. */
  children?: ReactNode;
}

function DetourSearch({
  guidance: { progress },
  title,
  request,
  reportPoint = null,
  children,
  onClose,
}: SearchProps): ReactElement {
  const { data: detour, error, isPending, refetch } = useDetour(request);
  const { mutate: submitDecision } = useDetourDecision(onClose);
  const { mutate: runAction } = useFollowerAction(onClose);
  const { nextStop, destination } = progress;

  function renderResult(): ReactElement {
    if (isPending) return <SkeletonRows rowCount={3} />;
    if (detour) return <DetourPreview detour={detour} onRefresh={() => void refetch()} />;
    if (error)
      return (
        <StatePanel
          icon="cloud-offline-outline"
          tone="warning"
          title="Can’t look for a way"
          message={
            isTransientError(error)
              ? 'The roads here aren’t downloaded, and there’s no signal. You can still turn back.'
              : describeError(error)
          }
          action={{ label: 'Try again', variant: 'outlined', onPress: () => void refetch() }}
        />
      );
    const canSkip =
      nextStop.stop !== destination.stop &&
      (request.kind === 'return' || request.span.startM < nextStop.stop.alongM);
    return (
      <StatePanel
        icon="remove-circle-outline"
        tone="error"
        title={request.kind === 'return' ? 'No mapped way' : 'No way round'}
        message="No other open road on the map gets you there. Going back the way you came is the safest way out."
        action={
          canSkip
            ? {
                label: `Skip ${nextStop.stop.label}`,
                variant: 'outlined',
                onPress: () => runAction('skipNextStop'),
              }
            : undefined
        }
      />
    );
  }
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Turn back"
            variant={detour || isPending ? 'outlined' : 'filled'}
            isLarge
            fill
            onPress={() => submitDecision({ detour: null, reportPoint })}
          />
          {detour && (
            <Button
              label="Take this way"
              variant="filled"
              isLarge
              fill
              onPress={() => submitDecision({ detour, reportPoint })}
            />
          )}
        </>
      }
    >
      {children}
      {renderResult()}
    </Dialog>
  );
}

/** A detour around a known closure or one-way road, or a return from off the route. */
export function DetourDialog({
  request: initialRequest,
  ...props
}: Props & { request: DetourRequest }): ReactElement {
  const [request, setRequest] = useState(initialRequest);
  return (
    <DetourSearch
      {...props}
      title={request.kind === 'return' ? 'Find a way back' : 'Find a way round'}
      request={request}
    >
      {request.kind === 'return' && (
        <SegmentedControl
          label="Where to"
          options={RETURN_OPTIONS}
          value={request.target}
          onChange={(target) => setRequest({ kind: 'return', target })}
        />
      )}
    </DetourSearch>
  );
}

/** The next roads that the course turns onto after `alongM`. */
function listRoadsAhead({ roads }: Course, alongM: number): (CourseSpan & { label: string })[] {
  const spans: (CourseSpan & { label: string })[] = [];
  for (const { startM, endM, segment } of roads) {
    const previous = spans.at(-1);
    if (previous?.label === getRoadName(segment)) previous.endM = endM;
    else spans.push({ startM, endM, label: getRoadName(segment) });
  }
  return spans
    .filter(({ startM, endM }) => startM > alongM && endM - startM >= MIN_ROAD_CHOICE_M)
    .slice(0, ROAD_CHOICE_COUNT);
}

export function BlockageDialog(props: Props): ReactElement {
  const { course } = props.guidance.route;
  const [alongM] = useState(props.guidance.progress.alongM);
  const [choiceIndex, setChoiceIndex] = useState(0);
  const [shouldReport, setShouldReport] = useState(false);
  const choices = [
    { label: 'Just ahead', startM: alongM + BLOCKAGE_AHEAD.startM, endM: alongM + BLOCKAGE_AHEAD.endM },
    ...listRoadsAhead(course, alongM),
  ];
  const { startM, endM } = choices[choiceIndex]!;
  // Only a blockage that the traveller can see is reported.
  const isVisible = choiceIndex === 0;
  return (
    <DetourSearch
      {...props}
      title="Road blocked ahead"
      request={{ kind: 'blockage', span: { startM, endM } }}
      reportPoint={isVisible && shouldReport ? getCoursePoint(course, startM) : null}
    >
      {choices.length > 1 && (
        <HorizontalList>
          {choices.map(({ label }, index) => (
            <Chip
              key={index}
              label={label}
              isSelected={index === choiceIndex}
              onPress={() => setChoiceIndex(index)}
            />
          ))}
        </HorizontalList>
      )}
      {isVisible && (
        <RowGroup>
          <SwitchRow
            title="Report it to other travellers"
            value={shouldReport}
            onValueChange={setShouldReport}
          />
        </RowGroup>
      )}
    </DetourSearch>
  );
}
