import type { Position } from '@saltbush/core/api/common';
import type { AvoidedStretch, Route, RouteService, RouteStop } from '@saltbush/core/api/routing';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Section } from '../ui/Section';
import { RoadList } from './RoadList';
import { RouteElevation } from './RouteElevation';
import { RouteFacts } from './RouteFacts';
import { RouteWarnings } from './RouteWarnings';
import { ServiceList } from './ServiceList';

interface Props {
  stops: readonly RouteStop[];
  route: Route;
  /** Hides everything but the warnings behind a button. */
  isCollapsible?: boolean;
  /** Shows a road, or a single position, on a map. */
  onFocus: (positions: Position[]) => void;
  onAddStop?: (service: RouteService) => void;
  onToggleClosure?: (trackId: string) => void;
  onAvoid?: (stretch: AvoidedStretch) => void;
  /** Shown after the warnings. */
  children?: ReactNode;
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
        <RouteWarnings stops={stops} warnings={route.warnings} onToggleClosure={onToggleClosure} />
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
          <ServiceList services={route.services} stops={stops} onFocus={onFocus} onAddStop={onAddStop} />
          <RoadList route={route} onFocus={onFocus} onAvoid={onAvoid} />
          <RouteElevation route={route} />
        </>
      )}
    </Column>
  );
}
