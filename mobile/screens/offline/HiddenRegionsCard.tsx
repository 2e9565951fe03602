import { formatBytes, formatCount } from '@saltbush/core/format/units';
import { sumSizes } from '@saltbush/core/offline/download-plan';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useDeleteHiddenRegions } from '../../lib/offline/queries';
import type { HiddenRegionGroup } from '../../lib/offline/use-regions';

function describeLockReason({ product }: HiddenRegionGroup): { message: string; actionLabel?: string } {
  if (!product) return { message: 'This map is no longer offered.' };
  return product.status === 'none'
    ? {
        message: 'Downloaded under another account. Sign in to that one, or subscribe.',
        actionLabel: 'Subscribe',
      }
    : {
        message: 'Your subscription has ended. Renew within 30 days to keep your downloads.',
        actionLabel: 'Renew',
      };
}

/** The downloads of one locked map: why they are hidden, and the space that deleting them frees. */
export function HiddenRegionsCard({ group }: { group: HiddenRegionGroup }): ReactElement {
  const router = useRouter();
  const { product, regions } = group;
  const { message, actionLabel } = describeLockReason(group);
  const deleteLabel = `Delete ${formatCount(regions.length, 'hidden map')}`;
  const deletion = useDeleteHiddenRegions(regions, `${deleteLabel}?`);
  return (
    <Card padding="lg" gap="md">
      <Row gap="md">
        <IconTile icon="lock-closed-outline" tone="neutral" />
        <Column fill>
          <Text variant="bodyStrong">{formatCount(regions.length, 'map')} hidden</Text>
          <Text variant="small" color="textSecondary">
            {[product?.name, formatBytes(sumSizes(regions))].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      <Text variant="small">{message}</Text>
      <Row gap="sm">
        {actionLabel && <Button fill label={actionLabel} onPress={() => router.push('/subscriptions')} />}
        <Button
          fill
          icon="trash-outline"
          label="Delete"
          accessibilityLabel={deleteLabel}
          isBusy={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      </Row>
    </Card>
  );
}
