import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { playSelectionHaptic } from './haptics.ts';
import { IconButton } from './icon-button.tsx';
import { Text } from './text.tsx';
import { createThemedStyles } from './theme/create-themed-styles.ts';
import { RADII } from './theme/tokens.ts';

interface StepperProps {
  /** Completes the buttons' names: "servings" gives "Decrease servings" and "Increase servings". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps): ReactElement {
  const styles = useStyles();

  function changeValue(delta: number): void {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={value <= min}
        size={38}
        onPress={() => changeValue(-step)}
      />
      <Text variant="smallStrong" align="center" hasTabularDigits style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        disabled={value >= max}
        size={38}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  value: { minWidth: 64 },
}));
