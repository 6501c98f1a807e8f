import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasUnpinnedLargeText } from './font-scale.tsx';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { useAnnouncement } from './use-announcement.ts';

export function FieldError({ message }: { message: string }): ReactElement {
  const hasLargeText = useHasUnpinnedLargeText();
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      {!hasLargeText && <Icon icon={CircleAlert} size={16} color="danger" />}
      <Text variant="small" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flexShrink: 1 },
});
