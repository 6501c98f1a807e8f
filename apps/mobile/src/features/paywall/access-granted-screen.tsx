import type { Account } from '@weeknight/core/account/account.ts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useClient } from '../../hooks/use-client.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Scene, type SceneName } from '../../ui/scene.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { describeSubscription } from '../subscription/describe-subscription.ts';
import { getSubscriberName } from '../subscription/get-subscriber-name.ts';
import { BenefitList } from './benefit-list.tsx';

interface AccessHeading {
  sceneName: SceneName;
  title: string;
  message: string;
}

function buildAccessHeading(account: Account): AccessHeading {
  if (account.entitlementActive && account.subscription) {
    return {
      sceneName: 'celebration',
      title: 'Welcome to Plus',
      message: describeSubscription(account.subscription),
    };
  }
  return {
    sceneName: 'gift',
    title: 'Covered by your household',
    message: `${getSubscriberName(account)} subscribes, so you have all of Weeknight Plus at no cost.`,
  };
}

export function AccessGrantedScreen({ destination }: { destination?: string }): ReactElement {
  const client = useClient();
  const { sceneName, title, message } = buildAccessHeading(useAccount());
  useAnnouncement(title);

  const continuation = useAsyncAction(async () => {
    if (!destination) return navigateBack();
    // The signature recipes' steps arrive after the account does.
    if (client.store.getState().catalog.some((recipe) => recipe.requiresEntitlement))
      await client.synchronize();
    router.replace(destination);
  });

  return (
    <Screen
      header={<NavigationHeader variant="close" />}
      footer={
        <>
          {continuation.errorMessage && (
            <Banner tone="danger" message={continuation.errorMessage} />
          )}
          <Button label="Continue" isLoading={continuation.isPending} onPress={continuation.run} />
        </>
      }
    >
      <EmptyState illustration={<Scene name={sceneName} />} title={title} message={message} />
      <Card>
        <BenefitList destination={destination} />
      </Card>
    </Screen>
  );
}
