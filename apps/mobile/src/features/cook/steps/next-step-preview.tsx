import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from '../../../ui/divider.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';

const MIN_HEIGHT = 100;
const MIN_EXPANDED_HEIGHT = 180;

/** Shows the start of the next step, if the current one leaves enough height for it. */
export function NextStepPreview({ text }: { text: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(0);
  const lineCount = availableHeight >= MIN_EXPANDED_HEIGHT * fontScale ? 5 : 2;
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
          <Text color="textSecondary" numberOfLines={lineCount}>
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
