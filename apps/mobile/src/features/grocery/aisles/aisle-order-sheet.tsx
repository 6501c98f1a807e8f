import { getAisleOrder } from '@weeknight/core/grocery/aisle-order.ts';
import type { Aisle } from '@weeknight/core/foods/aisles.ts';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useClient, useClientState } from '../../../hooks/use-client.ts';
import { Button } from '../../../ui/button.tsx';
import { playSelectionHaptic } from '../../../ui/haptics.ts';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { navigateBack } from '../../../ui/navigate-back.ts';
import { Sheet } from '../../../ui/sheet.tsx';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';
import { MAX_CONTROL_FONT_SCALE } from '../../../ui/theme/typography.ts';
import { getAisleIcon } from './aisle-icons.ts';

export function AisleOrderSheet(): ReactElement {
  const styles = useStyles();
  const client = useClient();
  const listSettings = useClientState((state) => state.sharedRows.listSettings);
  const aisles = getAisleOrder({ listSettings });

  function moveAisle(aisle: Aisle, index: number): void {
    const aisleOrder = aisles.filter((otherAisle) => otherAisle !== aisle);
    aisleOrder.splice(index, 0, aisle);
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(`${aisle}, ${index + 1} of ${aisles.length}`);
    client.applyMutations([{ type: 'setAisleOrder', aisleOrder }]);
  }

  return (
    <Sheet
      title="Aisle order"
      subtitle="Match the way you walk through your store."
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <View style={styles.rows}>
        {aisles.map((aisle, index) => (
          <Animated.View key={aisle} layout={LinearTransition.duration(180)} style={styles.row}>
            <Icon icon={getAisleIcon(aisle)} color="success" />
            <Text
              variant="bodyMedium"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.name}
            >
              {aisle}
            </Text>
            <IconButton
              icon={ArrowUp}
              label={`Move ${aisle} up`}
              size={34}
              disabled={index === 0}
              onPress={() => moveAisle(aisle, index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              label={`Move ${aisle} down`}
              size={34}
              disabled={index === aisles.length - 1}
              onPress={() => moveAisle(aisle, index + 1)}
            />
          </Animated.View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rows: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  name: { flex: 1, paddingLeft: SPACING.md },
}));
