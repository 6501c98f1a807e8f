import { hasPaidAccess, type Account } from '@weeknight/core/account/account.ts';
import { hasEnded } from '@weeknight/core/billing/subscription.ts';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { openPaywall } from '../../navigation/open-paywall.ts';
import { describeSubscription } from './describe-subscription.ts';
import { getSubscriberName } from './get-subscriber-name.ts';
import { useManageSubscription } from './use-manage-subscription.ts';

function describeAccess(account: Account): string {
  const { subscription } = account;
  if (subscription && !hasEnded(subscription)) return describeSubscription(subscription);
  if (account.entitlementActive) return 'Included with this account.';
  if (hasPaidAccess(account))
    return `${getSubscriberName(account)}’s subscription covers your household.`;
  return subscription
    ? describeSubscription(subscription)
    : 'Calendar planning, recipe import and signature dinners for your household.';
}

export function SubscriptionCard(): ReactElement {
  const account = useAccount();
  const hasLargeText = useHasLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {!hasLargeText && <IconCircle icon={ChefHat} tone="highlight" />}
        <View style={styles.labels}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="subheading">
              Weeknight Plus
            </Text>
            <StatusBadge account={account} />
          </View>
          <Text variant="small" color="textSecondary">
            {describeAccess(account)}
          </Text>
        </View>
      </View>
      <SubscriptionAction account={account} />
    </Card>
  );
}

function StatusBadge({ account }: { account: Account }): ReactElement | null {
  const status = account.subscription?.status;
  if (status === 'gracePeriod' || status === 'billingRetry')
    return <Badge label="Payment due" tone="danger" />;
  return hasPaidAccess(account) ? <Badge label="Active" tone="success" /> : null;
}

function SubscriptionAction({ account }: { account: Account }): ReactElement | null {
  const manageSubscription = useManageSubscription();
  const { subscription } = account;
  if (subscription && !hasEnded(subscription)) {
    return (
      <Button
        label="Manage subscription"
        variant="secondary"
        size="small"
        onPress={() => manageSubscription(subscription)}
      />
    );
  }
  if (hasPaidAccess(account)) return null;
  return <Button label="See plans" size="small" onPress={() => openPaywall()} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
