import type { Position } from '@saltbush/core/api/common';
import type { AvoidedStretch, Route, RouteStop } from '@saltbush/core/api/routing';
import { listParkNames } from '@saltbush/core/routing/plan-days';
import { joinNames } from '@saltbush/core/routing/warning-text';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useHasDog } from '../../lib/routing/use-travel-preferences';
import { FACILITY_ICONS } from '../pois/FacilitySection';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { RoadList } from './RoadList';
import { RouteElevation } from './RouteElevation';
import { FuelRangeNotice, RouteFacts } from './RouteFacts';
import { RouteWarnings } from './RouteWarnings';
import { ServiceList } from './ServiceList';

interface Props {
  stops: readonly RouteStop[];
  route: Route;
  /** Hides everything but the warnings behind a button. */
  isCollapsible?: boolean;
  /** Shows a road, or a single position, on a map. */
  onFocus: (positions: Position[]) => void;
  onAddStop?: (stop: RouteStop, stopIndex: number) => void;
  onToggleClosure?: (trackId: string) => void;
  onAvoid?: (stretch: AvoidedStretch) => void;
  /** Shown after the warnings. */
  children?: ReactNode;
}

function DogNotice({ route }: { route: Route }): ReactElement | null {
  const parkNames = listParkNames(route.legs);
  return useHasDog().hasDog && parkNames.length > 0 ? (
    <Notice
      tone="warning"
      icon={FACILITY_ICONS.dogs}
      title="Travelling with a dog"
      message={`This route enters ${joinNames(parkNames)}. Most national parks ban dogs, some even in a vehicle.`}
    />
  ) : null;
}

export function RouteDetails({
  stops,
  route,
  isCollapsible,
  onFocus,
  onAddStop,
  onToggleClosure,
  onAvoid,
  children,
}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(!isCollapsible);
  return (
    <Column gap="xl">
      <Section title="Before you go">
        <FuelRangeNotice stops={stops} route={route} />
        <RouteWarnings stops={stops} warnings={route.warnings} onToggleClosure={onToggleClosure} />
        <DogNotice route={route} />
        <RouteFacts stops={stops} route={route} onFocus={onFocus} />
        {children}
        {isCollapsible && (
          <Button
            label="Roads, fuel and camps"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Section>
      {isExpanded && (
        <>
          <ServiceList route={route} stops={stops} onFocus={onFocus} onAddStop={onAddStop} />
          <RoadList route={route} onFocus={onFocus} onAvoid={onAvoid} />
          <RouteElevation route={route} />
        </>
      )}
    </Column>
  );
}
