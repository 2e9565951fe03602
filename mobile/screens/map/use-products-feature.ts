import { formatDate } from '@saltbush/core/format/dates';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useProducts } from '../../lib/products/use-products';
import type { MapFeature } from './map-feature';

/** Warns of a subscription that is about to expire, until dismissed for this launch. */
export function useProductsFeature(): MapFeature {
  const router = useRouter();
  const [isDismissed, setIsDismissed] = useState(false);
  const product = useProducts().products.find(({ status }) => status === 'expiring');
  if (!product?.expiresAt || isDismissed) return {};
  return {
    notice: {
      tone: 'warning',
      icon: 'time-outline',
      message: `${product.name} expires on ${formatDate(product.expiresAt)}`,
      action: { label: 'View', onPress: () => router.push('/subscriptions') },
      onDismiss: () => setIsDismissed(true),
    },
  };
}
