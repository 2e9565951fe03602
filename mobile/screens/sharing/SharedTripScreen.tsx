import type { Position } from '@saltbush/core/api/common';
import { formatShareUrl, type SharedTrip } from '@saltbush/core/api/sharing';
import { formatDate } from '@saltbush/core/format/dates';
import { formatTripDates } from '@saltbush/core/trips/format';
import { useRouter } from 'expo-router';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OnlineMap } from '../../components/layers/TravelMap';
import { SHARED_MAP_CONTROLS_HEIGHT, SharedMapControls } from '../../components/sharing/SharedMapControls';
import { BrandMark } from '../../components/ui/BrandMark';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Sheet, type SheetHandle } from '../../components/ui/Sheet';
import { SheetHost, useSheetInsets } from '../../components/ui/SheetHost';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { ErrorPanel } from '../../components/ui/StatePanel';
import type { CameraTarget } from '../../lib/map/camera';
import { useOpenTab } from '../../lib/navigation/use-open-tab';
import { createHighlightOverlay } from '../../lib/routing/planner-overlays';
import { useRuntime } from '../../lib/runtime/context';
import { useSharedTrip } from '../../lib/sharing/queries';
import { useSharedTripMap } from '../../lib/sharing/use-shared-trip-map';
import { createFocusTarget } from '../routing/use-planner-view';
import { NotSharedPanel } from './NotSharedPanel';
import { PrintedTrip } from './PrintedTrip';
import { SharedTripDetails } from './SharedTripDetails';
import { type SelectedPart, SharedTripParts } from './SharedTripParts';

const MAX_OVERVIEW_ZOOM = 14;

/** "Shared by Dana · 3 – 9 Jul 2026" */
function formatByline({ ownerName, statistics, plan }: SharedTrip): string {
  const period =
    statistics.startTimeMs === null
      ? plan?.departureDate && `Leaving ${formatDate(plan.departureDate)}`
      : formatTripDates(new Date(statistics.startTimeMs).toISOString(), statistics);
  return [`Shared by ${ownerName}`, period].filter(Boolean).join(' · ');
}

interface ViewProps {
  trip: SharedTrip;
  token: string;
  isOutdated: boolean;
  onSaveCopy: () => void;
}

function SharedTripView({ trip, token, isOutdated, onSaveCopy }: ViewProps): ReactElement {
  const openTab = useOpenTab();
  const { apiUrl, pagePrinter } = useRuntime().services;
  const [focusedLine, setFocusedLine] = useState<Position[]>([]);
  const highlightOverlay = useMemo(() => createHighlightOverlay(focusedLine), [focusedLine]);
  const sheetRef = useRef<SheetHandle>(null);
  const [selectedPart, setSelectedPart] = useState<SelectedPart | null>(null);
  const { plan, recordedLines, overlays, bbox } = useSharedTripMap(trip, selectedPart);
  const wholeTrip = { bbox, maxZoom: MAX_OVERVIEW_ZOOM };
  const [cameraTarget, setCameraTarget] = useState<CameraTarget>(wholeTrip);

  function focusPositions(positions: Position[]): void {
    setCameraTarget(createFocusTarget(positions));
    sheetRef.current?.moveTo('half');
  }
  function selectPart(part: SelectedPart | null): void {
    setSelectedPart(part);
    setFocusedLine([]);
    if (part) focusPositions(part.lines.flat());
    else setCameraTarget({ ...wholeTrip });
  }
  function focusPlannedLine(line: Position[]): void {
    setSelectedPart(null);
    setFocusedLine(line);
    focusPositions(line);
  }
  return (
    <SheetHost>
      {pagePrinter && (
        <pagePrinter.PrintContent>
          <PrintedTrip
            trip={trip}
            plan={plan}
            byline={formatByline(trip)}
            url={formatShareUrl(apiUrl, token)}
          />
        </pagePrinter.PrintContent>
      )}
      <OnlineMap
        accessibilityLabel={`Map of ${trip.name}`}
        cameraTarget={cameraTarget}
        overlays={[highlightOverlay, ...overlays]}
        insets={{ top: useSafeAreaInsets().top + SHARED_MAP_CONTROLS_HEIGHT }}
      />
      <SharedMapControls onOpenApp={() => openTab('/')} onShowTrip={() => selectPart(null)} />
      <Sheet
        ref={sheetRef}
        title={trip.name}
        subtitle={formatByline(trip)}
        halfFraction={0.5}
        actions={
          pagePrinter && (
            <IconButton variant="inset" icon="print-outline" label="Print" onPress={pagePrinter.printPage} />
          )
        }
        footer={
          <Button
            variant="filled"
            icon="duplicate-outline"
            label="Save a copy to my trips"
            onPress={onSaveCopy}
          />
        }
      >
        {isOutdated && (
          <Notice
            icon="cloud-offline-outline"
            message="Can’t refresh just now. This is the trip as it last loaded."
          />
        )}
        <SharedTripDetails trip={trip} plan={plan} onFocus={focusPlannedLine}>
          <SharedTripParts
            trip={trip}
            recordedLines={recordedLines}
            openKey={selectedPart?.key}
            onSelect={selectPart}
            onFocus={focusPositions}
          />
        </SharedTripDetails>
      </Sheet>
    </SheetHost>
  );
}

function MapPlaceholder(): ReactElement {
  const { left, bottom } = useSheetInsets();
  return (
    <Column fill align="center" justify="center" style={{ paddingLeft: left, paddingBottom: bottom }}>
      <BrandMark size={72} />
    </Column>
  );
}

/** Opens no device database, so it works beside another tab of the app. */
export function SharedTripScreen({ token }: { token: string }): ReactElement {
  const router = useRouter();
  const { data: trip, error, refetch } = useSharedTrip(token);
  if (trip) {
    const saveCopy = (): void => router.push({ pathname: '/save-copy/[token]', params: { token } });
    return (
      <SharedTripView
        key={token}
        trip={trip}
        token={token}
        isOutdated={error !== null}
        onSaveCopy={saveCopy}
      />
    );
  }
  if (trip === null) return <NotSharedPanel />;
  if (error) return <ErrorPanel error={error} onRetry={() => void refetch()} />;
  return (
    <SheetHost>
      <MapPlaceholder />
      <Sheet title="Shared trip" halfFraction={0.5}>
        <SkeletonRows />
      </Sheet>
    </SheetHost>
  );
}
