import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { useSession } from '../../lib/auth/use-session';
import { describeError } from '../../lib/feedback/errors';
import type { PurchaseOutcome } from '../../lib/products/purchases';
import type { ProductListing } from '../../lib/products/repository';
import { usePurchase, useStorePrice } from '../../lib/products/use-storefront';
import { Button } from '../ui/Button';
import { Notice, type NoticeProps } from '../ui/Notice';

const OUTCOME_NOTICES: Record<PurchaseOutcome, NoticeProps | null> = {
  subscribed: null,
  cancelled: { message: 'Purchase cancelled. You haven’t been charged.' },
  pending: {
    tone: 'warning',
    icon: 'time-outline',
    title: 'Payment pending',
    message: 'When the store approves it, tap Restore purchases.',
  },
  unconfirmed: {
    tone: 'warning',
    icon: 'time-outline',
    title: 'Purchase saved',
    message: 'The map unlocks as soon as we can confirm it. No need to buy again.',
  },
  unavailable: { message: 'The store can’t take purchases on this device.' },
};

/** The purchase button of a locked product, with the outcome of the last attempt. */
export function PurchaseActions({
  product,
  isPrimary,
}: {
  product: ProductListing;
  isPrimary: boolean;
}): ReactElement {
  const router = useRouter();
  const { user } = useSession();
  const { isOnline } = useConnectivity();
  const price = useStorePrice(product);
  const purchase = usePurchase(product);

  if (price.data === null) return <Notice message="This map isn’t sold in this device’s store." />;
  if (price.error && isOnline)
    return (
      <Notice
        tone="error"
        message="The store didn’t give a price."
        action={{ label: 'Try again', onPress: () => void price.refetch() }}
      />
    );

  const verb = product.status === 'expired' ? 'Renew' : 'Subscribe';
  const outcomeNotice = purchase.data && OUTCOME_NOTICES[purchase.data];
  return (
    <>
      {outcomeNotice && <Notice {...outcomeNotice} />}
      {purchase.error && <Notice tone="error" message={describeError(purchase.error)} />}
      <Button
        label={price.data ? `${verb} · ${price.data} a year` : verb}
        variant={isPrimary ? 'filled' : 'outlined'}
        isBusy={price.isPending || purchase.isPending}
        disabled={!isOnline || purchase.data === 'unconfirmed'}
        onPress={() => (user ? purchase.mutate(user.id) : router.push('/sign-in'))}
      />
    </>
  );
}
