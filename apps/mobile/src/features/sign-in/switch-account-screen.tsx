import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useClient } from '../../hooks/use-client.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { LinkStatusScreen } from './link-status-screen.tsx';
import { useConfirmSignOut } from './use-confirm-sign-out.ts';

const EXIT_ACTION = { label: 'Back to Weeknight', onPress: navigateBack };

interface SwitchAccountProps {
  token: string;
  currentEmail: string;
}

/** Opens a sign-in link during a session. The link stays valid unless the user switches. */
export function SwitchAccountScreen({ token, currentEmail }: SwitchAccountProps): ReactElement {
  const { auth } = useClient();
  const [linkEmail, setLinkEmail] = useState<string | null>(null);
  const lookup = useAsyncAction(async () =>
    setLinkEmail((await auth.getSignInLinkEmail(token)).email),
  );
  const loadLinkEmail = useEffectEvent(lookup.run);
  useEffect(() => void loadLinkEmail(), []);

  if (linkEmail === null) {
    return (
      <LinkStatusScreen
        request={lookup}
        progressTitle="Checking your link"
        failureTitle="Couldn’t open this link"
        exitAction={EXIT_ACTION}
      />
    );
  }
  if (linkEmail !== currentEmail)
    return <AccountChoice token={token} currentEmail={currentEmail} linkEmail={linkEmail} />;
  return (
    <Screen footer={<Button {...EXIT_ACTION} />}>
      <EmptyState
        icon={Check}
        tone="success"
        title="Already signed in"
        message={`${currentEmail}\nTo sign in on another phone, type the emailed code there.`}
      />
    </Screen>
  );
}

function AccountChoice({
  token,
  currentEmail,
  linkEmail,
}: SwitchAccountProps & { linkEmail: string }): ReactElement {
  const client = useClient();
  const hasLargeText = useHasLargeText();
  const confirmSignOut = useConfirmSignOut();
  const accountSwitch = useAsyncAction(async () => {
    if (!(await confirmSignOut(`Sign out of ${currentEmail}?`))) return;
    // Redeeming comes first, so that a failure leaves the current session as it is.
    const session = await client.auth.redeemSignInLink(token);
    await client.signOut();
    await client.startSession(session);
  });

  return (
    <Screen
      header={<NavigationHeader variant="close" />}
      footer={
        <>
          {accountSwitch.errorMessage && (
            <Banner tone="danger" message={accountSwitch.errorMessage} />
          )}
          <Button
            label="Switch account"
            isLoading={accountSwitch.isPending}
            onPress={accountSwitch.run}
          />
          <Button label="Stay signed in" variant="text" onPress={navigateBack} />
        </>
      }
    >
      <View style={styles.introduction}>
        {!hasLargeText && <IconCircle icon={ArrowLeftRight} size={64} />}
        <LargeTitle
          title="Switch account?"
          subtitle="This link is for a different account. Each one has its own plan, list and recipes."
        />
      </View>
      <ListGroup>
        <ListRow icon={Smartphone} title={currentEmail} subtitle="Signed in now" />
        <ListRow icon={MailOpen} title={linkEmail} subtitle="From the link" />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: SPACING.xs, paddingTop: SPACING.md } });
