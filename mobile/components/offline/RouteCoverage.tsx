import type { Position } from '@saltbush/core/api/common';
import { formatBytes, formatInteger } from '@saltbush/core/format/units';
import { TERRAIN_TILESET_IDS } from '@saltbush/core/map-style/tilesets';
import { type CellId, CORRIDOR_RADIUS_M } from '@saltbush/core/offline/cells';
import { describeStorageShortfall } from '@saltbush/core/offline/download-plan';
import type { OfflineRegion } from '@saltbush/core/offline/region';
import { findPendingRegion } from '@saltbush/core/offline/route-coverage';
import type { ReactElement } from 'react';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { useDownloadCorridor, useQueueRegion } from '../../lib/offline/queries';
import { useDownloadEstimate } from '../../lib/offline/use-download-estimate';
import { useFreeStorage } from '../../lib/offline/use-free-storage';
import { useRegions } from '../../lib/offline/use-regions';
import { useRouteCoverage } from '../../lib/offline/use-route-coverage';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { BackboneNote } from './BackboneNote';
import { RegionProgress } from './RegionProgress';

const CORRIDOR_TILESET_IDS = ['base', ...TERRAIN_TILESET_IDS];
const COMPLETE_APPEARANCE = { tone: 'success', icon: 'checkmark-circle-outline' } as const;
const INCOMPLETE_APPEARANCE = { tone: 'warning', icon: 'cloud-download-outline' } as const;

interface Props {
  /** Memoise these: the corridor is computed again whenever they change identity. */
  lines: readonly (readonly Position[])[];
}

function describeCoverage(percentage: number): string {
  if (percentage === 0) return 'Maps not downloaded';
  return percentage === 100 ? 'Maps on this device' : `${percentage}% of maps on this device`;
}

export function RouteCoverageBadge({ lines }: Props): ReactElement | null {
  const coverage = useRouteCoverage(lines);
  if (!coverage) return null;
  const appearance = coverage.percentage === 100 ? COMPLETE_APPEARANCE : INCOMPLETE_APPEARANCE;
  return <Badge label={describeCoverage(coverage.percentage)} {...appearance} />;
}

function CorridorDownloadButton({ name, cells }: { name: string; cells: CellId[] }): ReactElement {
  const { isOnline } = useConnectivity();
  const scope = { tilesetIds: CORRIDOR_TILESET_IDS, cells };
  const estimate = useDownloadEstimate(scope).data;
  const shortfall = describeStorageShortfall(estimate?.missingBytes ?? 0, useFreeStorage() ?? Infinity);
  const download = useDownloadCorridor(name, scope, estimate?.manifest);
  const sizeCaption = estimate
    ? `About ${formatBytes(estimate.missingBytes)} to download`
    : 'Touring map with terrain';
  return (
    <Column gap="xs">
      {shortfall && <Notice tone="warning" message={shortfall} />}
      <Button
        variant="outlined"
        icon="cloud-download-outline"
        label="Download maps for this route"
        isBusy={download.isPending}
        disabled={!isOnline || shortfall !== null}
        onPress={() => download.mutate()}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {isOnline ? sizeCaption : 'Downloading needs a connection'}
      </Text>
      {isOnline && <BackboneNote variant="caption" align="center" />}
    </Column>
  );
}

function CorridorProgress({ region }: { region: OfflineRegion }): ReactElement {
  const retry = useQueueRegion(region.id);
  return (
    <>
      <RegionProgress region={region} />
      {region.state === 'failed' && (
        <Button
          variant="outlined"
          icon="refresh-outline"
          label="Retry download"
          onPress={() => retry.mutate()}
        />
      )}
    </>
  );
}

/** How much of a route's corridor is on this device, with one tap to download the rest under `name`. */
export function RouteCoverageCard({
  name,
  lines,
  isEmbedded,
}: Props & { name: string; isEmbedded?: boolean }): ReactElement | null {
  const coverage = useRouteCoverage(lines);
  const regions = useRegions().data;
  if (!coverage || !regions) return null;
  const { cells, percentage } = coverage;
  const pendingRegion = findPendingRegion(coverage, regions);
  const Container = isEmbedded ? Column : Card;
  return (
    <Container padding="lg" gap="md">
      <Row gap="md">
        <IconTile {...(percentage === 100 ? COMPLETE_APPEARANCE : INCOMPLETE_APPEARANCE)} />
        <Column fill>
          <Text variant="bodyStrong">{describeCoverage(percentage)}</Text>
          <Text variant="small" color="textSecondary">
            {formatInteger(CORRIDOR_RADIUS_M / 1000)} km each side of the route
          </Text>
        </Column>
      </Row>
      {pendingRegion ? (
        <CorridorProgress region={pendingRegion} />
      ) : (
        percentage < 100 && <CorridorDownloadButton name={name} cells={cells} />
      )}
    </Container>
  );
}
