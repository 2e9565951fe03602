import type { LatLon } from '@saltbush/core/api/common';
import { formatCount } from '@saltbush/core/format/units';
import { type ReactElement, type ReactNode, type Ref, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Layout';
import { Notice, type NoticeProps } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import {
  assessBackgroundAccess,
  assessFreeSpace,
  assessGps,
  assessLocationAccess,
  type Assessment,
  assessOfflineMap,
  assessRecordingGap,
  assessStorage,
} from '../../lib/device-check/assessments';
import { useDownloadedPoint, useRenderCheck, useStorageCheck } from '../../lib/device-check/queries';
import { useDownloadedMapContent } from '../../lib/layers/use-map-content';
import { requestLocationAccess } from '../../lib/location/request-access';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { useOpenTab } from '../../lib/navigation/use-open-tab';
import { useBackboneStatus } from '../../lib/offline/backbone';
import { useFreeStorage } from '../../lib/offline/use-free-storage';
import { useStoredRegions } from '../../lib/offline/use-regions';
import { RECORDING_GAP_SETTING } from '../../lib/recording/fix-gaps';
import { useRuntime } from '../../lib/runtime/context';
import type { MapRendererHandle } from '../../lib/services/map-renderer';
import { useSetting } from '../../lib/settings/use-setting';
import type { Tone } from '../../lib/theme/colors';
import { useTheme } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';

const SAMPLE_ZOOM = 12;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const ignoreEvent = (): void => undefined;

const STATUS_APPEARANCES: Record<Assessment['status'], { label: string; tone: Tone; icon?: IconName }> = {
  checking: { label: 'Checking', tone: 'neutral' },
  passed: { label: 'Passed', tone: 'success', icon: 'checkmark' },
  untested: { label: 'Not checked', tone: 'neutral', icon: 'remove' },
  warning: { label: 'Warning', tone: 'warning', icon: 'alert' },
  failed: { label: 'Failed', tone: 'error', icon: 'close' },
};

interface Check extends Assessment {
  title: string;
  children?: ReactNode;
}

function SampleMap({ ref, center }: { ref: Ref<MapRendererHandle>; center: LatLon }): ReactElement | null {
  const { MapRenderer } = useRuntime().services;
  const content = useDownloadedMapContent();
  return (
    content && (
      <Column gap="xs" style={styles.attachment}>
        <View style={styles.map}>
          <MapRenderer
            ref={ref}
            mapStyle={content.mapStyle}
            overlays={content.overlays}
            initialCamera={{ center, zoom: SAMPLE_ZOOM, bearingDeg: 0 }}
            isInteractive={false}
            isRotatable={false}
            accessibilityLabel="Sample of your downloaded map"
            insets={NO_INSETS}
            authorization={null}
            onViewportChange={ignoreEvent}
            onGesture={ignoreEvent}
            onPress={ignoreEvent}
            onLongPress={ignoreEvent}
          />
        </View>
        <Text variant="caption" color="textTertiary">
          {content.attribution}
        </Text>
      </Column>
    )
  );
}

function FixActionButton({ fixAction }: Required<Pick<Assessment, 'fixAction'>>): ReactElement | null {
  const runtime = useRuntime();
  const openTab = useOpenTab();
  const { showError } = runtime.feedback;
  const { openSettings } = runtime.services.locationProvider;
  const action = {
    requestLocation: {
      label: 'Allow location',
      onPress: () => requestLocationAccess(runtime, 'recording').catch(showError),
    },
    openSettings: openSettings && { label: 'Open Settings', onPress: () => openSettings().catch(showError) },
    openOfflineMaps: { label: 'Open Offline Maps', onPress: () => openTab('/offline') },
  }[fixAction];
  return action && <Button {...action} style={[styles.attachment, styles.fixAction]} />;
}

function CheckRow({ title, status, finding, advice, fixAction, children }: Check): ReactElement {
  const { colors } = useTheme();
  const { label, tone, icon } = STATUS_APPEARANCES[status];
  return (
    <Row role="group" aria-label={title} align="flex-start" gap="md" padding="lg">
      <View accessible role="img" aria-label={label}>
        {icon ? (
          <IconTile icon={icon} tone={tone} isRound />
        ) : (
          <ActivityIndicator aria-hidden color={colors.textSecondary} style={styles.spinner} />
        )}
      </View>
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="textSecondary">
          {advice ? `${finding} ${advice}` : finding}
        </Text>
        {children}
        {fixAction && <FixActionButton fixAction={fixAction} />}
      </Column>
    </Row>
  );
}

function summarizeChecks(checks: Check[]): NoticeProps {
  const countChecks = (...statuses: Check['status'][]): number =>
    checks.filter(({ status }) => statuses.includes(status)).length;
  const problemCount = countChecks('warning', 'failed');
  if (problemCount > 0) {
    return {
      tone: countChecks('failed') > 0 ? 'error' : 'warning',
      title: `${formatCount(problemCount, 'thing')} to look at`,
      message: 'It’s easier to fix before you leave signal.',
    };
  }
  if (countChecks('checking') > 0)
    return { title: 'Checking this device', message: 'GPS works best outside.' };
  return countChecks('untested') > 0
    ? { tone: 'success', title: 'No problems found', message: 'A test recording would complete the check.' }
    : { tone: 'success', title: 'Ready to go', message: 'This device passed every check.' };
}

function CheckList(): ReactElement {
  const canRunInBackground = useRuntime().services.locationProvider.openSettings !== null;
  const location = useCurrentLocation();
  const rendererRef = useRef<MapRendererHandle>(null);
  const { data: point } = useDownloadedPoint();
  const isDrawn = useRenderCheck(rendererRef, Boolean(point));
  const downloads = [useStoredRegions().data ?? [], useBackboneStatus()?.download ?? []].flat();
  const unfinishedNames = downloads.flatMap(({ name, downloadedAt }) => (downloadedAt ? [] : name));
  const { value: recordingGap } = useSetting(RECORDING_GAP_SETTING);

  const sections: Record<string, Check[]> = {
    Maps: [
      {
        title: 'Offline map',
        ...assessOfflineMap({ hasDownloads: point !== null, isDrawn, unfinishedNames }),
        children: point && <SampleMap ref={rendererRef} center={point} />,
      },
      { title: 'Map storage', ...assessStorage(useStorageCheck()) },
      { title: 'Free space', ...assessFreeSpace(useFreeStorage()) },
    ],
    Recording: [
      { title: 'Location', ...assessLocationAccess(location.access) },
      ...(canRunInBackground
        ? [{ title: 'Background recording', ...assessBackgroundAccess(location.access) }]
        : []),
      { title: 'GPS', ...assessGps(location) },
      { title: 'Last recording', ...assessRecordingGap(recordingGap, canRunInBackground) },
    ],
  };
  return (
    <>
      <Notice {...summarizeChecks(Object.values(sections).flat())} />
      {Object.entries(sections).map(([title, checks]) => (
        <Section key={title} title={title}>
          <RowGroup>
            {checks.map((check) => (
              <CheckRow key={check.title} {...check} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

export function DeviceCheckScreen(): ReactElement {
  const [runCount, setRunCount] = useState(0);
  return (
    <Screen
      title="Check this device"
      actions={<IconButton icon="refresh" label="Check again" onPress={() => setRunCount(runCount + 1)} />}
    >
      <CheckList key={runCount} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  attachment: { marginTop: SPACING.md },
  fixAction: { alignSelf: 'flex-start' },
  map: { height: 150, borderRadius: RADII.button, overflow: 'hidden', pointerEvents: 'none' },
  spinner: { width: 36, height: 36 },
});
