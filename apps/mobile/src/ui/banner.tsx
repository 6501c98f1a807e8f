import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PinnedContent } from './font-scale.tsx';
import { Icon } from './icon.tsx';
import { InlineAction, type Action } from './inline-action.tsx';
import { Text } from './text.tsx';
import { RADII, SPACING, TONES, type Tone } from './theme/tokens.ts';
import { useTheme } from './theme/use-theme.ts';
import { useAnnouncement } from './use-announcement.ts';

interface BannerProps {
  message: string;
  /** A `danger` banner is an alert, which the screen reader announces. */
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  /** Limits the text size of a banner outside a scroll view. */
  isPinned?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'highlight',
  icon = CircleAlert,
  action,
  isPinned = false,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : null);

  const banner = (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} size={18} color={foreground} />
      <Text
        role={isAlert ? 'alert' : undefined}
        variant="smallStrong"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <InlineAction {...action} color={foreground} />}
    </View>
  );
  return isPinned ? <PinnedContent>{banner}</PinnedContent> : banner;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
  },
  message: { flex: 1, paddingVertical: 10 },
});
