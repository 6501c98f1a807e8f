import { INVITE_CODE_LENGTH } from '@weeknight/core/account/invite-code.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';

/** Shows `code` in two groups of tiles. A screen reader spells it out. */
export function InviteCodeTiles({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  const characters = Array.from(code);
  return (
    <View
      accessible
      role="img"
      aria-label={`Invite code ${characters.join(' ')}`}
      style={styles.tiles}
    >
      {characters.map((character, index) => (
        <View
          key={index}
          style={[styles.tile, index === INVITE_CODE_LENGTH / 2 && styles.groupStart]}
        >
          <Text variant="heading" align="center" allowFontScaling={false}>
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', gap: SPACING.xs },
  tile: { flex: 1, paddingVertical: 10, borderRadius: RADII.small, backgroundColor: colors.fill },
  groupStart: { marginLeft: SPACING.sm },
}));
