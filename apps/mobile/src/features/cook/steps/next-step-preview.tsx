import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from '../../../ui/divider.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';

const MIN_HEIGHT = 100;

/** Shows the start of the next step, if the current one leaves enough height for it. */
export function NextStepPreview({ text }: { text: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(0);
  return (
    <View
      style={styles.area}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      {availableHeight >= MIN_HEIGHT * fontScale && (
        <>
          <Divider />
          <Text variant="eyebrow" color="textSecondary" style={styles.label}>
            Up next
          </Text>
          <Text color="textSecondary" numberOfLines={2}>
            {text}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.screen },
  label: { marginTop: SPACING.md, marginBottom: SPACING.xs },
});
