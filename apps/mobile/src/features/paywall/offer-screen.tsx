import {
  hasEnded,
  type BillingPeriod,
  type Subscription,
} from '@weeknight/core/billing/subscription.ts';
import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import feastImage from '../../../assets/scenes/feast.webp';
import { useAccount } from '../../hooks/use-account.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { StatusBarScrim } from '../../ui/recipes/status-bar-scrim.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';
import { describeSubscription } from '../subscription/describe-subscription.ts';
import { useManageSubscription } from '../subscription/use-manage-subscription.ts';
import { BenefitList } from './benefit-list.tsx';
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

export function OfferScreen({ destination }: { destination?: string }): ReactElement {
  const { subscription } = useAccount();
  const purchase = usePurchase();
  // Large text makes the plans scroll, and a button that floats over the image would cover them.
  const hasImage = !useHasLargeText();

  return (
    <Screen
      hasTopInset={!hasImage}
      contentStyle={styles.content}
      header={hasImage ? <FloatingHeader /> : <NavigationHeader variant="close" />}
    >
      {hasImage && (
        <View aria-hidden style={styles.hero}>
          <Image
            source={feastImage}
            alt=""
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View style={styles.title}>
        <Text variant="eyebrow" color="accent">
          Weeknight Plus
        </Text>
        <Text role="heading" variant="title">
          One subscription feeds the whole household
        </Text>
      </View>
      <BenefitList destination={destination} />
      {subscription && !hasEnded(subscription) ? (
        <SuspendedSubscription subscription={subscription} purchase={purchase} />
      ) : (
        <Offerings purchase={purchase} />
      )}
    </Screen>
  );
}

function Offerings({ purchase }: { purchase: PurchaseState }): ReactElement {
  const { status, offerings, reloadOfferings } = useOfferings();
  const [selectedPeriod, setSelectedPeriod] = useState<BillingPeriod>();
  const offering = offerings.find(({ period }) => period === selectedPeriod) ?? offerings[0];
  const hasFailed = status === 'offline' || status === 'unavailable';
  return (
    <>
      {status === 'loading' && <OfferingPickerSkeleton />}
      {hasFailed && <Banner {...FAILURE_BANNERS[status]} />}
      {offering && (
        <OfferingPicker
          offerings={offerings}
          value={offering.period}
          onChange={setSelectedPeriod}
        />
      )}
      {/* Not pinned, so that a small screen never shows the button without the plans. */}
      <View style={styles.actions}>
        {purchase.notice && <Banner {...purchase.notice} />}
        {hasFailed ? (
          <Button label="Try again" onPress={reloadOfferings} />
        ) : (
          <PurchaseButton offering={offering} purchase={purchase} />
        )}
        <PaywallLinks purchase={purchase} />
      </View>
    </>
  );
}

function FloatingHeader(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <StatusBarScrim />
      <View style={[styles.header, { top: insets.top }]}>
        <NavigationHeader variant="close" tone="surface" />
      </View>
    </>
  );
}

/** Precedes the offerings while `subscription` is paused or unpaid, so that a second one is no accident. */
function SuspendedSubscription({
  subscription,
  purchase,
}: {
  subscription: Subscription;
  purchase: PurchaseState;
}): ReactElement {
  const manageSubscription = useManageSubscription();
  const [showsOfferings, setShowsOfferings] = useState(false);
  if (showsOfferings) return <Offerings purchase={purchase} />;
  const notice = purchase.notice ?? { message: describeSubscription(subscription) };
  return (
    <View style={styles.actions}>
      <Banner {...notice} />
      <Button label="Manage subscription" onPress={() => manageSubscription(subscription)} />
      <Button
        label="Start a new one instead"
        variant="text"
        onPress={() => setShowsOfferings(true)}
      />
      <PaywallLinks purchase={purchase} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', zIndex: 1 },
  content: { gap: SPACING.lg },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm, marginBottom: -SPACING.lg },
  hero: {
    flexGrow: 1,
    minHeight: 128,
    marginHorizontal: -SPACING.screen,
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  title: { gap: SPACING.xs },
});
