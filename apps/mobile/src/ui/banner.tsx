import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PinnedContent, useHasUnpinnedLargeText } from './font-scale.tsx';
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

/** With large text, `message` takes the whole width and `action` is below it. */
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
  const isStacked = useHasUnpinnedLargeText() && !isPinned;
  useAnnouncement(isAlert ? message : null);

  const banner = (
    <View
      style={[
        styles.banner,
        !isStacked && styles.row,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {!isStacked && <Icon icon={icon} size={18} color={foreground} />}
      <Text
        role={isAlert ? 'alert' : undefined}
        variant="smallStrong"
        color={foreground}
        style={[styles.message, !isStacked && styles.inlineMessage]}
      >
        {message}
      </Text>
      {action && (
        <InlineAction {...action} color={foreground} style={isStacked && styles.stackedAction} />
      )}
    </View>
  );
  return isPinned ? <PinnedContent>{banner}</PinnedContent> : banner;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: RADII.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { paddingVertical: 10 },
  inlineMessage: { flex: 1 },
  stackedAction: { alignSelf: 'flex-start', maxWidth: '100%', marginBottom: SPACING.sm },
});
