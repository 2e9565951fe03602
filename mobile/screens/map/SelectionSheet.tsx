import type { LatLon } from '@saltbush/core/api/common';
import { createStop } from '@saltbush/core/routing/plan';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/ui/IconTile';
import type { MapSelection } from '../../lib/map/main-map-store';
import { ConditionSheet } from './ConditionSheet';
import { LayerSheet } from './LayerSheet';
import { PointSheet } from './PointSheet';
import { PoiSheet } from './PoiSheet';
import { SearchResultSheet } from './SearchResultSheet';
import { TrackSheet } from './TrackSheet';
import { WaypointSheet } from './WaypointSheet';

const FEATURE_SHEETS = {
  condition: ConditionSheet,
  poi: PoiSheet,
  track: TrackSheet,
  waypoint: WaypointSheet,
};

interface Props {
  selection: MapSelection;
  onClose: () => void;
}

function DroppedPinSheet({ point, onClose }: { point: LatLon; onClose: () => void }): ReactElement {
  return (
    <PointSheet
      title="Dropped pin"
      leading={<IconTile icon="location" size={40} />}
      stop={createStop('point', point)}
      onClose={onClose}
    />
  );
}

export function SelectionSheet({ selection, onClose }: Props): ReactElement {
  switch (selection.kind) {
    case 'layers':
      return <LayerSheet onClose={onClose} />;
    case 'point':
      return <DroppedPinSheet point={selection.point} onClose={onClose} />;
    case 'searchResult':
      return <SearchResultSheet key={selection.result.id} result={selection.result} onClose={onClose} />;
    default: {
      const FeatureSheet = FEATURE_SHEETS[selection.kind];
      return <FeatureSheet key={selection.id} id={selection.id} point={selection.point} onClose={onClose} />;
    }
  }
}
