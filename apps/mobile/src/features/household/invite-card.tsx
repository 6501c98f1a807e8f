import type { Household } from '@weeknight/core/account/account.ts';
import { buildInviteLink } from '@weeknight/core/account/invite-code.ts';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-provider.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { InviteCodeTiles } from './invite-code-tiles.tsx';

export function InviteCard({
  household: { name, inviteCode },
}: {
  household: Household;
}): ReactElement {
  const { apiUrl, textSharer } = useServices();
  const showToast = useShowToast();

  async function copyCode(): Promise<void> {
    const isCopied = await setStringAsync(inviteCode);
    showToast({ message: isCopied ? 'Invite code copied' : 'Couldn’t copy the code.' });
  }

  function shareInvite(): Promise<void> {
    return textSharer.shareText(
      `Join ${name} on Weeknight to share our dinner plan and grocery list: ${buildInviteLink(apiUrl, inviteCode)}\n\nOr enter the code ${inviteCode} in the app.`,
    );
  }

  return (
    <Card style={styles.card}>
      <SectionHeader
        size="small"
        title="Invite someone"
        subtitle="Anyone with this code can join."
      />
      <InviteCodeTiles code={inviteCode} />
      <View style={styles.buttons}>
        <Button
          label="Copy code"
          variant="secondary"
          size="small"
          icon={Copy}
          style={styles.button}
          onPress={copyCode}
        />
        <Button
          label="Share invite"
          size="small"
          icon={Share}
          style={styles.button}
          onPress={shareInvite}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
