import { formatBytes, formatCount } from '@saltbush/core/format/units';
import { useRouter } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { BackboneNote } from '../../components/offline/BackboneNote';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { Chip, HorizontalList } from '../../components/ui/Chip';
import { Column, Row } from '../../components/ui/Layout';
import { Sheet } from '../../components/ui/Sheet';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { useOpenTab } from '../../lib/navigation/use-open-tab';
import { useAddRegion } from '../../lib/offline/queries';
import type { DownloadDraft } from '../../lib/offline/use-download-draft';
import { useFreeStorage } from '../../lib/offline/use-free-storage';
import { useProducts } from '../../lib/products/use-products';
import { useIsWideLayout } from '../../lib/theme/theme';

function describeSize({ isOnlineOnly, estimate, estimateError, validationMessage }: DownloadDraft): string {
  if (isOnlineOnly) return 'Online only';
  if (estimate) return `About ${formatBytes(estimate.sizeBytes)}`;
  return estimateError || validationMessage ? 'Size unknown' : 'Estimating…';
}

function DownloadFooter({ draft }: { draft: DownloadDraft }): ReactElement {
  const openTab = useOpenTab();
  const freeBytes = useFreeStorage();
  const { request, estimate, validationMessage } = draft;
  const download = useAddRegion(request, estimate?.sizeBytes ?? 0, () => openTab('/offline'));
  return (
    <Row gap="md">
      <Column fill aria-live="polite">
        <Text variant="heading" color={validationMessage ? 'warning' : 'text'}>
          {describeSize(draft)}
        </Text>
        <Text variant="small" color="textSecondary">
          {freeBytes === undefined ? '–' : formatBytes(freeBytes)} free
        </Text>
      </Column>
      <Button
        variant="filled"
        icon="cloud-download-outline"
        label="Download"
        disabled={!estimate || validationMessage !== null}
        isBusy={download.isPending || download.isSuccess}
        onPress={() => download.mutate()}
      />
    </Row>
  );
}

function describeSelection({ request, estimate }: DownloadDraft, isDrawing: boolean): string {
  const sharedBytes = estimate ? estimate.sizeBytes - estimate.missingBytes : 0;
  const hint =
    sharedBytes > 0
      ? `${formatBytes(sharedBytes)} already on this device`
      : isDrawing && 'drag the map or the corners';
  return [formatCount(request.cells.length, 'map square'), hint].filter(Boolean).join(' · ');
}

/** A side panel has the height to wrap, and a mouse cannot swipe. */
function ChipList({ children }: { children: ReactNode }): ReactElement {
  return useIsWideLayout() ? (
    <Row gap="sm" wrap>
      {children}
    </Row>
  ) : (
    <HorizontalList>{children}</HorizontalList>
  );
}

export function DownloadSheet({
  draft,
  isDrawing,
}: {
  draft: DownloadDraft;
  isDrawing: boolean;
}): ReactElement {
  const router = useRouter();
  const [initialProductId] = useState(draft.request.productId);
  // The initial selection comes first, so that it is visible without scrolling.
  const products = [...useProducts().products].sort(
    (first, second) => Number(second.id === initialProductId) - Number(first.id === initialProductId),
  );
  return (
    <Sheet
      title={draft.request.name}
      subtitle={describeSelection(draft, isDrawing)}
      halfFraction={0.48}
      footer={<DownloadFooter draft={draft} />}
    >
      <Column gap="md">
        <ChipList>
          {products.map(({ id, name, isLocked }) => (
            <Chip
              key={id}
              label={name}
              icon={isLocked ? 'lock-closed-outline' : undefined}
              isSelected={isLocked ? undefined : id === draft.request.productId}
              onPress={() => (isLocked ? router.push('/subscriptions') : draft.setProductId(id))}
            />
          ))}
        </ChipList>
        <RowGroup>
          <SwitchRow
            title="Terrain"
            subtitle="Contours and hill shading"
            icon={{ material: 'terrain' }}
            disabled={draft.isOnlineOnly}
            value={draft.hasTerrain}
            onValueChange={draft.setHasTerrain}
          />
        </RowGroup>
        <BackboneNote />
      </Column>
    </Sheet>
  );
}
