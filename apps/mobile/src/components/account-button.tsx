import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../hooks/use-account.ts';
import { AvatarStack } from '../ui/avatar.tsx';
import { Pressable } from '../ui/pressable.tsx';
import { MIN_TARGET_SIZE } from '../ui/theme/tokens.ts';

/** The household's avatars beside a tab's title. */
export function AccountButton(): ReactElement {
  const { user, household } = useAccount();
  const members = household?.members ?? [user];
  return (
    <Pressable
      aria-label="Household and settings"
      style={styles.target}
      onPress={() => router.push('/settings')}
    >
      <AvatarStack names={members.map((member) => member.displayName)} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
  },
});
