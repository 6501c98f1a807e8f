import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text.tsx';
import { createThemedStyles } from './theme/create-themed-styles.ts';
import { AVATAR_COLORS, RADII, SPACING, THEMES } from './theme/tokens.ts';

const MAX_STACK_LENGTH = 3;

interface AvatarProps {
  name: string;
  /** The member's index in the household, which selects the color. */
  colorIndex?: number;
  size?: number;
}

export function Avatar({ name, ...props }: AvatarProps): ReactElement {
  const [initial = '?'] = name.trim();
  return <AvatarCircle text={initial.toUpperCase()} {...props} />;
}

/** Overlapping avatars. Beyond `MAX_STACK_LENGTH` names, the last circle counts the remainder. */
export function AvatarStack({ names }: { names: string[] }): ReactElement {
  const styles = useStyles();
  const visibleNames =
    names.length > MAX_STACK_LENGTH ? names.slice(0, MAX_STACK_LENGTH - 1) : names;
  const hiddenCount = names.length - visibleNames.length;
  return (
    <View style={styles.stack}>
      {visibleNames.map((name, index) => (
        <View key={index} style={styles.stackItem}>
          <Avatar name={name} colorIndex={index} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={styles.stackItem}>
          <AvatarCircle text={`+${hiddenCount}`} colorIndex={AVATAR_COLORS.length - 1} />
        </View>
      )}
    </View>
  );
}

function AvatarCircle({
  text,
  colorIndex = 0,
  size = 32,
}: Omit<AvatarProps, 'name'> & { text: string }): ReactElement {
  const styles = useStyles();
  const backgroundColor = AVATAR_COLORS[colorIndex % AVATAR_COLORS.length];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="captionStrong"
        allowFontScaling={false}
        style={[styles.text, { fontSize: size * 0.42, lineHeight: size * 0.56 }]}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  text: { color: THEMES.light.colors.surface },
  stack: { flexDirection: 'row', paddingLeft: SPACING.sm },
  stackItem: {
    marginLeft: -SPACING.sm,
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
}));
