import { formatCount } from '@saltbush/core/format/units';
import { Chip } from '@saltbush/mobile/components/ui/Chip';
import { Column, Row } from '@saltbush/mobile/components/ui/Layout';
import { SegmentedControl } from '@saltbush/mobile/components/ui/SegmentedControl';
import { Text } from '@saltbush/mobile/components/ui/Text';
import { useSession } from '@saltbush/mobile/lib/auth/use-session';
import { restorePurchases } from '@saltbush/mobile/lib/products/purchases';
import { useRuntime } from '@saltbush/mobile/lib/runtime/context';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { purchaseOutcomeStore, requestPurchases } from './fake-billing';

const OUTCOME_OPTIONS = [
  { value: 'purchased', label: 'Paid' },
  { value: 'cancelled', label: 'Cancelled' },
  { value: 'pending', label: 'Pending' },
  { value: 'refused', label: 'Refused' },
] as const;

const TERM_CHANGES = [
  { label: 'Expire now', remainingDays: 0 },
  { label: '10 days left', remainingDays: 10 },
  { label: 'Expired 31 days ago', remainingDays: -31 },
  { label: 'Refund', remainingDays: 0, isRefunded: true },
];

function TermControls({ accountId }: { accountId: string }): ReactElement {
  const runtime = useRuntime();
  const { mutate: changeTerm } = useMutation({
    async mutationFn(term: object) {
      const purchases = await requestPurchases(runtime.services, accountId, 'PATCH', term);
      await restorePurchases(runtime, accountId);
      runtime.feedback.showToast({ message: `${formatCount(purchases.length, 'purchase')} changed` });
    },
  });
  return (
    <Column gap="xs">
      <Text variant="smallStrong" color="textSecondary">
        Your purchases
      </Text>
      <Row gap="sm" wrap>
        {TERM_CHANGES.map(({ label, ...term }) => (
          <Chip key={label} label={label} onPress={() => changeTerm(term)} />
        ))}
      </Row>
    </Column>
  );
}

/** The store section of the dev control panel. */
export function StoreControls(): ReactElement {
  const { user } = useSession();
  const outcome = useStore(purchaseOutcomeStore);
  return (
    <>
      <Column gap="xs">
        <Text variant="smallStrong" color="textSecondary">
          Next purchase
        </Text>
        <SegmentedControl
          label="Next purchase"
          options={OUTCOME_OPTIONS}
          value={outcome}
          onChange={(value) => purchaseOutcomeStore.setState(value)}
        />
      </Column>
      {user && <TermControls accountId={user.id} />}
    </>
  );
}
