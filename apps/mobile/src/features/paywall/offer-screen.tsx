import {
  hasEnded,
  type BillingPeriod,
  type Subscription,
} from '@weeknight/core/billing/subscription.ts';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { describeSubscription } from '../subscription/describe-subscription.ts';
import { useManageSubscription } from '../subscription/use-manage-subscription.ts';
import { OfferLayout } from './offer-layout.tsx';
import { OfferingPicker, OfferingPickerSkeleton } from './offering-picker.tsx';
import { PaywallLinks, PurchaseButton } from './purchase-footer.tsx';
import { useOfferings } from './use-offerings.ts';
import { usePurchase, type PurchaseState } from './use-purchase.ts';

const FAILURE_BANNERS = {
  offline: { icon: CloudOff, message: 'You’re offline. Connect to see the plans.' },
  unavailable: {
    icon: Store,
    message: 'The store isn’t available right now, so we can’t show the plans.',
  },
};

interface OfferProps {
  destination?: string;
  purchase: PurchaseState;
}

export function OfferScreen({ destination }: { destination?: string }): ReactElement {
  const { subscription } = useAccount();
  const props = { destination, purchase: usePurchase() };
  return subscription && !hasEnded(subscription) ? (
    <SuspendedSubscription {...props} subscription={subscription} />
  ) : (
    <Offerings {...props} />
  );
}

function Offerings({ destination, purchase }: OfferProps): ReactElement {
  const { status, offerings, reloadOfferings } = useOfferings();
  const [selectedPeriod, setSelectedPeriod] = useState<BillingPeriod>();
  const offering = offerings.find(({ period }) => period === selectedPeriod) ?? offerings[0];
  const hasFailed = status === 'offline' || status === 'unavailable';
  const footer = (
    <>
      {purchase.notice && <Banner {...purchase.notice} />}
      {hasFailed ? (
        <Button label="Try again" onPress={reloadOfferings} />
      ) : (
        <PurchaseButton offering={offering} purchase={purchase} />
      )}
      <PaywallLinks purchase={purchase} />
    </>
  );
  return (
    <OfferLayout destination={destination} footer={footer}>
      {status === 'loading' && <OfferingPickerSkeleton />}
      {hasFailed && <Banner {...FAILURE_BANNERS[status]} />}
      {offering && (
        <OfferingPicker
          offerings={offerings}
          value={offering.period}
          onChange={setSelectedPeriod}
        />
      )}
    </OfferLayout>
  );
}

/** Precedes the offerings while `subscription` is paused or unpaid, so that a second one is no accident. */
function SuspendedSubscription({
  subscription,
  destination,
  purchase,
}: OfferProps & { subscription: Subscription }): ReactElement {
  const manageSubscription = useManageSubscription();
  const [showsOfferings, setShowsOfferings] = useState(false);
  if (showsOfferings) return <Offerings destination={destination} purchase={purchase} />;
  const notice = purchase.notice ?? { message: describeSubscription(subscription) };
  const footer = (
    <>
      <Button label="Manage subscription" onPress={() => manageSubscription(subscription)} />
      <Button
        label="Start a new one instead"
        variant="text"
        onPress={() => setShowsOfferings(true)}
      />
      <PaywallLinks purchase={purchase} />
    </>
  );
  return (
    <OfferLayout destination={destination} footer={footer}>
      <Banner {...notice} />
    </OfferLayout>
  );
}
