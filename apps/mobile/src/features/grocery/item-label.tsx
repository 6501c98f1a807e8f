import type { FormattedItem } from '@weeknight/core/grocery/format-grocery-item.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';

interface ItemLabelProps {
  text: FormattedItem;
  hasStrikethrough?: boolean;
}

/** An item's name above its package size and note. */
export function ItemLabel({ text, hasStrikethrough = false }: ItemLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <Text
        variant="bodyMedium"
        color={hasStrikethrough ? 'textSecondary' : 'textPrimary'}
        style={hasStrikethrough && styles.strikethrough}
      >
        {text.name}
      </Text>
      {text.detailText !== '' && (
        <Text variant="small" color="textSecondary">
          {text.detailText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  strikethrough: { textDecorationLine: 'line-through' },
});
