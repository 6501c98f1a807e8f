import ChefHat from 'lucide-react-native/icons/chef-hat';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../badge.tsx';

export function SignatureBadge({
  requiresEntitlement,
}: {
  requiresEntitlement: boolean;
}): ReactElement {
  return (
    <View
      role="img"
      aria-label={requiresEntitlement ? 'Signature, locked' : 'Signature'}
      style={styles.frame}
    >
      <Badge label="Signature" tone="highlight" icon={requiresEntitlement ? Lock : ChefHat} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start', maxWidth: '100%' },
});
