import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useClientState } from '../../hooks/use-client.ts';
import type { PlatformSignIn } from '../../services/platform-sign-in.ts';
import { useServices } from '../../services/services-provider.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Divider } from '../../ui/divider.tsx';
import { PinnedContent } from '../../ui/font-scale.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useTheme } from '../../ui/theme/use-theme.ts';
import { useStartSession } from './use-start-session.ts';

/** Offers the providers that both this device and the server support. */
export function PlatformSignInButtons({
  isBelowField = false,
}: {
  isBelowField?: boolean;
}): ReactElement | null {
  const { colors } = useTheme();
  const { client, platformSignIns } = useServices();
  const startSession = useStartSession();
  const serverProviders = useClientState((state) => state.config.sign_in_providers);
  const availableSignIns = platformSignIns.filter(({ provider }) =>
    serverProviders.includes(provider),
  );

  const attempt = useAsyncAction(async (signIn: PlatformSignIn) => {
    const { nonce } = await client.auth.requestNonce();
    const grant = await signIn.requestGrant(nonce);
    if (grant) await startSession(await client.auth.redeemGrant(signIn.provider, grant, nonce));
  });

  if (availableSignIns.length === 0) return null;
  return (
    <View style={[styles.column, isBelowField ? styles.belowField : styles.aboveField]}>
      {/* Apple's button has a fixed size, and the others match it. */}
      <PinnedContent>
        <View style={styles.column}>
          {availableSignIns.map((signIn) => (
            <signIn.Button key={signIn.provider} onPress={() => attempt.run(signIn)} />
          ))}
        </View>
      </PinnedContent>
      {attempt.errorMessage && <Banner tone="danger" message={attempt.errorMessage} />}
      <View style={styles.separator}>
        <Divider style={styles.line} />
        {attempt.isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
        <Text aria-live="polite" variant="small" color="textSecondary">
          {attempt.isPending ? 'Signing you in…' : 'or'}
        </Text>
        <Divider style={styles.line} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  aboveField: { marginTop: SPACING.xs, marginBottom: -SPACING.md },
  belowField: { flexDirection: 'column-reverse' },
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 20,
  },
  line: { flex: 1 },
});
