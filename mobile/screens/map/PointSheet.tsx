import type { RouteStop } from '@saltbush/core/api/routing';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ReportHereDialog, ReportHereRow } from '../../components/conditions/ReportHereDialog';
import { AddPlaceRow } from '../../components/pois/AddPlaceRow';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { Row } from '../../components/ui/Layout';
import { Sheet } from '../../components/ui/Sheet';
import { WaypointDialog } from '../../components/waypoints/WaypointDialog';
import { AddressRow } from '../../components/words/AddressRow';
import { useDistanceLabel } from '../../lib/pois/use-distance-label';
import { getMainMapStore } from '../../lib/map/main-map-store';
import { useOpenPlanner } from '../../lib/routing/use-open-planner';
import { useRuntime } from '../../lib/runtime/context';
import { useThreeWords } from '../../lib/words/use-three-words';

interface Props {
  title: string;
  description?: string;
  leading: ReactNode;
  stop: RouteStop;
  /** The suggested name of a waypoint saved here. */
  waypointName?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** The sheet of a position that is not saved yet: a dropped pin or a search result. */
export function PointSheet({ description, stop, waypointName, children, ...header }: Props): ReactElement {
  const { replaceSelection } = getMainMapStore(useRuntime()).getState();
  const point = { lat: stop.lat, lon: stop.lon };
  const distanceLabel = useDistanceLabel(point);
  const { threeWords } = useThreeWords(point);
  const { routeTo } = useOpenPlanner();
  const [isSaving, setIsSaving] = useState(false);
  const [isReportingHazard, setIsReportingHazard] = useState(false);
  return (
    <>
      <Sheet
        {...header}
        subtitle={[description, distanceLabel].filter(Boolean).join('\n')}
        halfFraction={0.5}
        footer={
          <Row gap="sm">
            <Button label="Save waypoint" icon="flag-outline" fill onPress={() => setIsSaving(true)} />
            <Button label="Route here" icon="navigate" variant="filled" fill onPress={() => routeTo(stop)} />
          </Row>
        }
      >
        {children}
        <RowGroup>
          <AddressRow title={header.title} point={point} threeWords={threeWords} />
          <AddPlaceRow point={point} />
          <ReportHereRow onPress={() => setIsReportingHazard(true)} />
        </RowGroup>
      </Sheet>
      {isReportingHazard && <ReportHereDialog point={point} onClose={() => setIsReportingHazard(false)} />}
      {isSaving && (
        <WaypointDialog
          waypoint={{ ...point, name: waypointName, threeWords }}
          onSaved={(id) => replaceSelection({ kind: 'waypoint', id, point })}
          onClose={() => setIsSaving(false)}
        />
      )}
    </>
  );
}
