import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/services-provider.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { MIN_TARGET_SIZE, RADII, SPACING, type ColorName } from '../../ui/theme/tokens.ts';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';

/** Two lines of a larger label do not fit between the header's buttons at 320 points. */
const MAX_LABEL_FONT_SCALE = 1.1;

export type HandsFreeStatus = 'off' | 'denied' | 'calibrating' | 'on' | 'failed';

interface HandsFreeToggleProps {
  status: HandsFreeStatus;
  onEnable: () => void;
  onDisable: () => void;
}

function ToggleLabel({ color, children }: { color: ColorName; children: string }): ReactElement {
  return (
    <Text
      variant="smallStrong"
      color={color}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={useStyles().label}
    >
      {children}
    </Text>
  );
}

/** The hands-free switch, which is also the indicator that the camera is live. */
export function HandsFreeToggle({
  status,
  onEnable,
  onDisable,
}: HandsFreeToggleProps): ReactElement {
  const styles = useStyles();
  const { linkOpener } = useServices();
  const hasIcon = !useIsNarrowWindow();

  if (status === 'denied') {
    return (
      <Pressable
        onPress={() => void linkOpener.openSettings()}
        style={[styles.pill, styles.denied]}
      >
        {hasIcon && <Icon icon={CameraOff} size={16} color="highlight" />}
        <ToggleLabel color="highlight">Enable camera in settings</ToggleLabel>
      </Pressable>
    );
  }

  const isOn = status === 'on';
  return (
    <Pressable
      role="switch"
      aria-label="Hands-free"
      aria-checked={isOn}
      onPress={isOn ? onDisable : onEnable}
      style={[styles.pill, isOn && styles.on]}
    >
      {isOn && <View style={styles.liveIndicator} />}
      {!isOn && hasIcon && <Icon icon={ScanFace} size={18} />}
      <ToggleLabel color={isOn ? 'success' : 'textPrimary'}>
        {isOn ? 'Hands-free · camera on' : 'Go hands-free'}
      </ToggleLabel>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
  },
  on: { backgroundColor: colors.successSubtle },
  denied: { backgroundColor: colors.highlightSubtle },
  liveIndicator: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.success },
  label: { flexShrink: 1, lineHeight: 16 },
}));
