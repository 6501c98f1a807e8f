import { findTimer, getSteps } from '@weeknight/core/cooking/cook-session.ts';
import { formatInstructions } from '@weeknight/core/recipes/format-step.ts';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { CookSheet } from './cook-sheet.tsx';
import { useCookSession } from './session/use-cook-session.ts';
import { TimerPanel } from './timers/timer-panel.tsx';

/** One timer with its controls and its step's text. It leaves the session on its current step. */
export function TimerSheet(): ReactElement {
  const stepIndex = Number(useLocalSearchParams<{ stepIndex: string }>().stepIndex);
  const session = useCookSession();
  const { units } = useAccount().user;
  const timer = session && findTimer(session, stepIndex);
  const step = session && getSteps(session)[stepIndex];
  if (!timer || !step) return <Redirect href="/cook" />;
  return (
    <CookSheet
      title={timer.name}
      subtitle={`Step ${stepIndex + 1} · ${session.recipe.title}`}
      footer={<Button label="Back to cooking" onPress={() => router.dismissTo('/cook')} />}
    >
      <Text>{formatInstructions(session.recipe, step, units)}</Text>
      <View style={styles.timer}>
        <TimerPanel timer={timer} />
      </View>
    </CookSheet>
  );
}

const styles = StyleSheet.create({ timer: { height: 200, marginHorizontal: -SPACING.screen } });
