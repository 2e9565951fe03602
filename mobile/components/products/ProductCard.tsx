import { formatDate } from '@saltbush/core/format/dates';
import { FILE_RETENTION_MS } from '@saltbush/core/products/subscription-status';
import { Image } from 'expo-image';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProductListing } from '../../lib/products/repository';
import { getProductPreviewUrl } from '../../lib/products/use-products';
import { useRuntime } from '../../lib/runtime/context';
import { useClock } from '../../lib/runtime/use-clock';
import { createThemedStyles } from '../../lib/theme/theme';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export const PRODUCT_PREVIEW_HEIGHT = 156;

function getBadge({ status, expiresAt }: ProductListing): ComponentProps<typeof Badge> {
  const date = expiresAt && formatDate(expiresAt);
  return (
    {
      none: { label: 'Locked', icon: 'lock-closed-outline' },
      active: { label: `Subscribed until ${date}`, tone: 'success', icon: 'checkmark-circle-outline' },
      expiring: { label: `Expires ${date}`, tone: 'warning', icon: 'time-outline' },
      expired: { label: `Locked · expired ${date}`, tone: 'error', icon: 'lock-closed-outline' },
      refunded: { label: `Locked · refunded ${date}`, tone: 'error', icon: 'lock-closed-outline' },
    } as const
  )[status];
}

function getHintText({ status, isLocked, expiresAt }: ProductListing, nowMs: number): string | null {
  if (status === 'expiring')
    return 'It locks on that day, even with no signal. Once it renews, open Saltbush with a connection.';
  if (!isLocked || !expiresAt) return null;
  const deletionMs = Date.parse(expiresAt) + FILE_RETENTION_MS;
  return deletionMs > nowMs
    ? `Its downloads are hidden. Renew by ${formatDate(deletionMs)} to get them back.`
    : null;
}

/** A paid map with its preview and subscription state. `children` are its actions. */
export function ProductCard({
  product,
  children,
}: {
  product: ProductListing;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { apiUrl } = useRuntime().services;
  const advice = getHintText(product, useClock(60_000));
  return (
    <Card role="group" aria-label={product.name} style={styles.card}>
      <View style={styles.preview}>
        <IconTile icon="map-outline" size={56} isRound />
        <Image
          source={getProductPreviewUrl(apiUrl, product)}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
        <Row padding="md" align="flex-start" style={StyleSheet.absoluteFill}>
          <Badge {...getBadge(product)} />
        </Row>
      </View>
      <Column padding="lg" gap="md">
        <Column gap="xs">
          <Text variant="heading">{product.name}</Text>
          {product.description !== '' && (
            <Text variant="small" color="textSecondary">
              {product.description}
            </Text>
          )}
        </Column>
        {advice && (
          <Text variant="smallStrong" color="warning">
            {advice}
          </Text>
        )}
        {children}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { overflow: 'hidden' },
  preview: {
    height: PRODUCT_PREVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
  },
}));
