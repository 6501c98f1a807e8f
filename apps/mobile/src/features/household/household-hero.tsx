import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Scene, type SceneName } from '../../ui/scene.tsx';

interface HouseholdHeroProps {
  sceneName: SceneName;
  title: string;
  message: string;
}

/** A heading under a smaller `Scene`, which leaves room for the content below it. */
export function HouseholdHero({ sceneName, title, message }: HouseholdHeroProps): ReactElement {
  return (
    <EmptyState
      title={title}
      message={message}
      illustration={
        <View style={styles.illustration}>
          <Scene name={sceneName} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', width: '72%' },
});
