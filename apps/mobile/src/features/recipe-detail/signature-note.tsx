import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';

interface SignatureNoteProps {
  icon: LucideIcon;
  eyebrow: string;
  title: string;
  text: string;
}

export function SignatureNote({ icon, eyebrow, title, text }: SignatureNoteProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <View style={styles.eyebrow}>
        <Icon icon={icon} size={16} color="highlight" />
        <Text variant="eyebrow" color="highlight" style={styles.eyebrowText}>
          {eyebrow}
        </Text>
      </View>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.highlightSubtle,
  },
  eyebrow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  eyebrowText: { flexShrink: 1 },
}));
