import { inviteCodeSchema } from '@weeknight/core/account/invite-code.ts';
import { router, useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { useClientState } from '../../hooks/use-client.ts';
import { useServices } from '../../services/services-provider.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import type { Action } from '../../ui/inline-action.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Scene } from '../../ui/scene.tsx';
import { Screen } from '../../ui/screen.tsx';
import { HouseholdBenefits } from './household-benefits.tsx';
import { HouseholdHero } from './household-hero.tsx';
import { InviteForm } from './invite-form.tsx';
import { PENDING_INVITE_CODE_KEY } from './pending-invite.ts';

/** The target of an invite link. Its route is unprotected, so it also opens without a session. */
export function InviteScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  const account = useClientState((state) => state.account);

  if (!inviteCodeSchema.isValidSync(code)) {
    return (
      <MessageScreen
        icon={KeyRound}
        title="This invite is incomplete"
        message="Part of the link is missing. Ask for it again, or for the code."
        action={{ label: 'Back to Weeknight', onPress: navigateBack }}
      />
    );
  }
  const inviteCode = inviteCodeSchema.cast(code);
  if (!account?.user.isOnboarded) {
    return <DeferredInvite inviteCode={inviteCode} isSignedIn={account !== null} />;
  }

  const { household } = account;
  if (!household) return <InviteForm key={inviteCode} inviteCode={inviteCode} />;
  if (household.inviteCode === inviteCode) {
    return (
      <MessageScreen
        illustration={<Scene name="sharedTable" />}
        title={`You’re in ${household.name}`}
        message="You share one plan and one grocery list, live on every phone."
        action={{ label: 'See this week', onPress: () => router.dismissTo('/') }}
      />
    );
  }
  return (
    <MessageScreen
      icon={Users}
      title="You already have a household"
      message={`To accept this invite, leave ${household.name} first, then open the link again.`}
      action={{
        label: 'Open your household',
        onPress: () => router.dismissTo('/household', { withAnchor: true }),
      }}
    />
  );
}

function MessageScreen({
  action,
  ...emptyStateProps
}: ComponentProps<typeof EmptyState> & { action: Action }): ReactElement {
  return (
    <Screen header={<NavigationHeader variant="close" />} footer={<Button {...action} />}>
      <EmptyState tone="highlight" {...emptyStateProps} />
    </Screen>
  );
}

function DeferredInvite({
  inviteCode,
  isSignedIn,
}: {
  inviteCode: string;
  isSignedIn: boolean;
}): ReactElement {
  const { storage } = useServices();
  useEffect(() => storage.write(PENDING_INVITE_CODE_KEY, inviteCode), [storage, inviteCode]);

  return (
    <Screen
      footer={
        <Button
          label={isSignedIn ? 'Finish setting up' : 'Sign in to join'}
          onPress={navigateBack}
        />
      }
    >
      <HouseholdHero
        sceneName="invitation"
        title="You’re invited to dinner"
        message="Someone wants to share their Weeknight household with you. We’ll hold your invite while you get set up."
      />
      <HouseholdBenefits />
    </Screen>
  );
}
