import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Offering } from '../../services/billing-client.ts';
import { useServices } from '../../services/services-provider.tsx';
import { Button } from '../../ui/button.tsx';
import { InlineAction } from '../../ui/inline-action.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { formatRecurringPrice } from './describe-offering.ts';
import type { PurchaseState } from './use-purchase.ts';

function describePurchase({ trialDayCount }: Offering): string {
  return trialDayCount ? `Start ${trialDayCount}-day free trial` : 'Subscribe';
}

function describeTerms(offering: Offering): string {
  const price = formatRecurringPrice(offering);
  return `${offering.trialDayCount ? 'Then renews' : 'Renews'} at ${price} until canceled.\nCancel any time in your store account.`;
}

interface PurchaseButtonProps {
  /** Undefined while the offerings load. */
  offering: Offering | undefined;
  purchase: PurchaseState;
}

export function PurchaseButton({ offering, purchase }: PurchaseButtonProps): ReactElement {
  return (
    <>
      <Button
        label={offering ? describePurchase(offering) : 'Loading plans…'}
        isLoading={purchase.isPurchasing}
        disabled={!offering || purchase.isRestoring || purchase.isAwaitingApproval}
        onPress={() => offering && purchase.purchaseOffering(offering)}
      />
      <Text variant="caption" color="textSecondary" align="center" style={styles.terms}>
        {offering && describeTerms(offering)}
      </Text>
    </>
  );
}

export function PaywallLinks({ purchase }: { purchase: PurchaseState }): ReactElement {
  const { apiUrl, linkOpener } = useServices();
  return (
    <View style={styles.links}>
      <InlineAction
        label={purchase.isRestoring ? 'Restoring…' : 'Restore'}
        color="textSecondary"
        onPress={purchase.restorePurchases}
      />
      <InlineAction
        label="Terms"
        color="textSecondary"
        onPress={() => linkOpener.openUrl(`${apiUrl}/terms`)}
      />
      <InlineAction
        label="Privacy"
        color="textSecondary"
        onPress={() => linkOpener.openUrl(`${apiUrl}/privacy`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Reserves two lines, so that the layout does not shift when the prices arrive.
  terms: { minHeight: 32, marginBottom: -SPACING.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
});
