import { getSteps } from '@weeknight/core/cooking/cook-session.ts';
import { router } from 'expo-router';
import Carrot from 'lucide-react-native/icons/carrot';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button.tsx';
import { StepProgress } from '../../ui/step-progress.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useAndroidBackButton } from '../../ui/use-android-back-button.ts';
import type { CookSnapshot } from '@weeknight/core/cooking/cook-machine.ts';
import { useCloseCookMode } from './use-exit-cook-mode.ts';

interface CookHeaderProps {
  snapshot: CookSnapshot;
  toggle: ReactNode;
  /** Banners, shown below the progress bar. */
  children: ReactNode;
}

export function CookHeader({ snapshot, toggle, children }: CookHeaderProps): ReactElement {
  const { value: phase, context: session } = snapshot;
  const closeCookMode = useCloseCookMode(snapshot);
  useAndroidBackButton(closeCookMode);
  return (
    <View style={styles.header}>
      <View style={styles.controls}>
        <IconButton icon={X} label="Leave Cook Mode" onPress={closeCookMode} />
        {toggle}
        <IconButton
          icon={Carrot}
          label="All ingredients"
          onPress={() => router.navigate('/cook-ingredients')}
        />
        <IconButton
          icon={ListOrdered}
          label="All steps"
          onPress={() => router.navigate('/cook-steps')}
        />
      </View>
      {phase !== 'preparing' && (
        <StepProgress stepIndex={session.stepIndex} stepCount={getSteps(session).length} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 14,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
});
