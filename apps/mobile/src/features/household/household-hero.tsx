import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Scene } from '../../ui/scene.tsx';

/** A heading under a smaller `Scene`, which leaves room for the content below it. */
export function HouseholdHero({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <EmptyState
      title={title}
      message={message}
      illustration={
        <View style={styles.illustration}>
          <Scene name="sharedPizza" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', width: '72%' },
});
