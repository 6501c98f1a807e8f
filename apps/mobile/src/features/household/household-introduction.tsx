import { LIMITS } from '@weeknight/core/api/limits.ts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { HouseholdBenefits } from './household-benefits.tsx';
import { HouseholdHero } from './household-hero.tsx';
import { OfflineNotice } from './offline-notice.tsx';

export function HouseholdIntroduction(): ReactElement {
  return (
    <Screen
      header={<NavigationHeader title="Household" />}
      footer={
        <>
          <Button label="Start a household" onPress={() => router.push('/new-household')} />
          <Button
            label="Join with a code"
            variant="text"
            onPress={() => router.push('/join-household')}
          />
        </>
      }
    >
      <OfflineNotice />
      <HouseholdHero
        sceneName="sharedPizza"
        title="Dinner is a team effort"
        message={`Plan, shop and cook together.\nIt’s free for up to ${LIMITS.householdMembers} people.`}
      />
      <HouseholdBenefits />
    </Screen>
  );
}
