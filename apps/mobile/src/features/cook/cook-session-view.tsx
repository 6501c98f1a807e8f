import { useSelector } from '@xstate/react';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInLeft, FadeInRight } from 'react-native-reanimated';
import { useServices } from '../../services/services-provider.tsx';
import { ScreenAccessoryContext } from '../../ui/screen-accessory.tsx';
import { Screen } from '../../ui/screen.tsx';
import { CalibrationView } from '../hands-free/calibration-view.tsx';
import { CameraErrorBanner } from '../hands-free/camera-error-banner.tsx';
import { HandsFreeToggle } from '../hands-free/hands-free-toggle.tsx';
import { WinkListener } from '../hands-free/wink-listener.tsx';
import { CookFooter } from './cook-footer.tsx';
import { CookHeader } from './cook-header.tsx';
import { CookPage } from './cook-page.tsx';
import type { CookActor } from '@weeknight/core/cooking/cook-machine.ts';
import { getPageIndex } from './session/get-page-index.ts';
import { useCookStore } from './session/use-cook-session.ts';
import { SwipeArea } from './steps/swipe-area.tsx';
import { useHandsFree } from './use-hands-free.ts';
import { useStepNavigation } from './use-step-navigation.ts';

const PAGE_TRANSITIONS = { next: FadeInRight.duration(220), back: FadeInLeft.duration(220) };

export function CookSessionView({ actor }: { actor: CookActor }): ReactElement {
  const { wakeLock } = useServices();
  const snapshot = useSelector(actor, (current) => current);
  const store = useCookStore();
  const session = snapshot.context;
  const { direction, winkFeedback, moveStep, handleWink } = useStepNavigation();
  const { status, enableHandsFree, disableHandsFree, handleCameraError } = useHandsFree(
    session.isHandsFree,
  );
  useEffect(() => wakeLock.acquireLock(), [wakeLock]);
  useEffect(() => {
    store.sendEvent({ type: 'setSuspended', isSuspended: false });
    return () => store.sendEvent({ type: 'setSuspended', isSuspended: true });
  }, [store]);

  if (status === 'calibrating') return <CalibrationView onCancel={disableHandsFree} />;

  const pageIndex = getPageIndex(snapshot);
  const header = (
    <CookHeader
      snapshot={snapshot}
      toggle={
        <HandsFreeToggle status={status} onEnable={enableHandsFree} onDisable={disableHandsFree} />
      }
    >
      {status === 'on' && <WinkListener onWink={handleWink} onError={handleCameraError} />}
      {status === 'failed' && (
        <CameraErrorBanner action={{ label: 'OK', onPress: disableHandsFree }} />
      )}
    </CookHeader>
  );
  return (
    // The footer shows the expired timers itself.
    <ScreenAccessoryContext value={null}>
      <Screen
        isScrollable={false}
        header={header}
        footer={<CookFooter snapshot={snapshot} winkFeedback={winkFeedback} onMove={moveStep} />}
        contentStyle={styles.content}
      >
        <SwipeArea onSwipe={moveStep}>
          <Animated.View key={pageIndex} entering={PAGE_TRANSITIONS[direction]} style={styles.page}>
            <CookPage snapshot={snapshot} />
          </Animated.View>
        </SwipeArea>
      </Screen>
    </ScreenAccessoryContext>
  );
}

const styles = StyleSheet.create({ content: { overflow: 'hidden' }, page: { flex: 1 } });
