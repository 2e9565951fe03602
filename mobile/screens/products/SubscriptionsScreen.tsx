import type { MapProduct } from '@saltbush/core/api/products';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { PRODUCT_PREVIEW_HEIGHT, ProductCard } from '../../components/products/ProductCard';
import { PurchaseActions } from '../../components/products/PurchaseActions';
import { SubscriptionIntro } from '../../components/products/SubscriptionIntro';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Skeleton, SkeletonRows } from '../../components/ui/Skeleton';
import { StatePanel } from '../../components/ui/StatePanel';
import { Text } from '../../components/ui/Text';
import { useLayerChoice } from '../../lib/layers/use-layer-choice';
import { useShowOnMap } from '../../lib/map/use-show-on-map';
import { useOpenAreaPicker } from '../../lib/offline/chosen-area';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { useSession } from '../../lib/auth/use-session';
import { describeError } from '../../lib/feedback/errors';
import type { ProductListing } from '../../lib/products/repository';
import { useProducts } from '../../lib/products/use-products';
import { useCatalogueRefresh, useRestorePurchases } from '../../lib/products/use-storefront';
import { useRuntime } from '../../lib/runtime/context';
import { RADII } from '../../lib/theme/tokens';

function OwnedProductActions({ product }: { product: MapProduct }): ReactElement {
  const { id: productId, raster } = product;
  const openPicker = useOpenAreaPicker();
  const showOnMap = useShowOnMap();
  const { updateChoice } = useLayerChoice();

  function showProduct(): void {
    updateChoice(() => ({ productId }));
    showOnMap(raster ? { bbox: raster.bbox } : 'position');
  }

  return (
    <Row gap="sm">
      <Button label="Use map" icon="map-outline" fill onPress={showProduct} />
      <Button label="Download" icon="cloud-download-outline" fill onPress={() => openPicker({ product })} />
    </Row>
  );
}

function ProductSections({
  products,
  hasStore,
}: {
  products: ProductListing[];
  hasStore: boolean;
}): ReactElement {
  const ownedProducts = products.filter(({ isLocked }) => !isLocked);
  const lockedProducts = products.filter(({ isLocked }) => isLocked);
  return (
    <>
      {ownedProducts.length === 0 ? (
        <SubscriptionIntro />
      ) : (
        <Section title="Your maps">
          <Column gap="lg">
            {ownedProducts.map((product) => (
              <ProductCard key={product.id} product={product}>
                <OwnedProductActions product={product} />
              </ProductCard>
            ))}
          </Column>
        </Section>
      )}
      {lockedProducts.length > 0 && (
        <Section title="Available maps">
          <Column gap="lg">
            {!hasStore && (
              <Notice
                title="Purchases are unavailable"
                message="This version of Saltbush can’t take payments. Maps already on your account still work."
              />
            )}
            {lockedProducts.map((product, index) => (
              <ProductCard key={product.id} product={product}>
                {hasStore && <PurchaseActions product={product} isPrimary={index === 0} />}
              </ProductCard>
            ))}
          </Column>
        </Section>
      )}
    </>
  );
}

function AccountLinks({ hasStore }: { hasStore: boolean }): ReactElement {
  const router = useRouter();
  const { user } = useSession();
  const restore = useRestorePurchases();
  return (
    <Column gap="xs">
      {!user && (
        <Button variant="text" label="Already subscribed? Sign in" onPress={() => router.push('/sign-in')} />
      )}
      {user && hasStore && (
        <Button
          variant="text"
          label="Restore purchases"
          isBusy={restore.isPending}
          onPress={() => restore.mutate(user.id)}
        />
      )}
      <Text variant="caption" color="textTertiary" align="center">
        {hasStore && 'A subscription renews each year until you cancel it in your app store. '}
        Touring, Explorer, Satellite and Hybrid are always included.
      </Text>
    </Column>
  );
}

export function SubscriptionsScreen(): ReactElement {
  const hasStore = useRuntime().services.billing.provider !== null;
  const { isOnline } = useConnectivity();
  const refresh = useCatalogueRefresh();
  const products = useProducts().products.filter(({ included }) => !included);
  return (
    <Screen title="Subscriptions">
      {products.length > 0 ? (
        <>
          {!isOnline && (
            <Notice
              icon="cloud-offline-outline"
              message="You’re offline. Subscribing and renewing need a connection."
            />
          )}
          {isOnline && refresh.error && (
            <Notice
              tone="error"
              message={describeError(refresh.error)}
              action={{ label: 'Try again', onPress: () => void refresh.refetch() }}
            />
          )}
          <ProductSections products={products} hasStore={hasStore} />
          <AccountLinks hasStore={hasStore} />
        </>
      ) : (
        <QueryContent
          query={refresh}
          placeholder={
            <>
              <Skeleton height={PRODUCT_PREVIEW_HEIGHT} radius={RADII.card} />
              <SkeletonRows rowCount={2} />
            </>
          }
        >
          {() => (
            <StatePanel
              icon="map-outline"
              title="No extra maps yet"
              message="Touring, Explorer, Satellite and Hybrid are included. Choose one under Layers on the map."
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
