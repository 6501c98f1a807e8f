import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PurchaseOutcome, StoreEventName } from '../../fakes/app/fake-billing-client.ts';
import type { Preview } from '../preview.ts';

const OUTCOME_LABELS: [PurchaseOutcome, string][] = [
  ['success', 'Succeeds'],
  ['canceled', 'Is canceled'],
  ['pending', 'Is pending'],
  ['failure', 'Fails'],
];

const EVENT_LABELS: [StoreEventName, string][] = [
  ['trial', 'Start trial'],
  ['renewal', 'Renew'],
  ['cancellation', 'Cancel renewal'],
  ['gracePeriod', 'Grace period'],
  ['billingRetry', 'Payment on hold'],
  ['lapse', 'Lapse'],
];

export function SubscriptionSection({ client, fakes: { billingClient } }: Preview): ReactElement {
  const userId = useStore(client.store, (state) => state.account?.user.id);
  const { isStoreAvailable, isTrialEligible, purchaseOutcome, pendingReceipt } = useStore(
    billingClient.store,
  );
  const { setState } = billingClient.store;
  return (
    <>
      <section>
        <h2>Next purchase</h2>
        {OUTCOME_LABELS.map(([outcome, label]) => (
          <button
            key={outcome}
            aria-pressed={outcome === purchaseOutcome}
            onClick={() => setState({ purchaseOutcome: outcome })}
          >
            {label}
          </button>
        ))}
        <button
          aria-pressed={isTrialEligible}
          onClick={() => setState({ isTrialEligible: !isTrialEligible })}
        >
          Eligible for trial
        </button>
        <button
          aria-pressed={!isStoreAvailable}
          onClick={() => setState({ isStoreAvailable: !isStoreAvailable })}
        >
          Store unavailable
        </button>
        {pendingReceipt && (
          <button onClick={() => billingClient.approvePendingPurchase()}>
            Approve pending purchase
          </button>
        )}
      </section>
      <section>
        <h2>Subscription</h2>
        {EVENT_LABELS.map(([eventName, label]) => (
          <button
            key={eventName}
            disabled={!userId}
            onClick={() => userId && billingClient.simulateEvent(userId, eventName)}
          >
            {label}
          </button>
        ))}
      </section>
    </>
  );
}
