import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { CameraErrorBanner } from './camera-error-banner.tsx';
import { CAMERA_PRIVACY_NOTE } from './camera-privacy-note.ts';
import { FaceIllustration } from './face-illustration.tsx';
import { FaceTracker } from './face-tracker.tsx';
import { useCalibration } from './use-calibration.ts';
import { useHandsFreeSettings } from './use-hands-free-settings.ts';

const CONFIRMATION_MS = 2000;

const PROMPTS = {
  baseline: {
    expression: 'neutral',
    title: 'Look at your phone',
    message: 'Prop it up where you’ll cook, and keep both eyes open for a moment.',
  },
  wink: {
    expression: 'winking',
    title: 'Wink your right eye',
    message: 'Hold it shut for a beat, and keep the other one open.',
  },
  cameraFailed: {
    expression: 'neutral',
    title: 'We can’t see you',
    message: 'Close any other app that uses the camera, then try again.',
  },
  done: {
    expression: 'smiling',
    title: 'You’re all set',
    message: 'Wink right for the next step, and left to go back. Timers start by themselves.',
  },
} as const;

interface CalibrationViewProps {
  /** Called after a completed or skipped calibration. */
  onFinish?: () => void;
  onCancel: () => void;
}

/** It finishes by itself after the wink, so that no touch is needed. */
export function CalibrationView({ onFinish, onCancel }: CalibrationViewProps): ReactElement {
  const { updateSettings } = useHandsFreeSettings();
  const { phase, handleEyeSample } = useCalibration();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const hasLargeText = useHasLargeText();
  const { expression, title, message } = PROMPTS[hasCameraFailed ? 'cameraFailed' : phase];
  const isDone = phase === 'done';
  const isCameraOn = !isDone && !hasCameraFailed;
  useAnnouncement(title);

  function finishCalibration(): void {
    updateSettings({ hasSeenCalibration: true });
    onFinish?.();
  }

  const handleConfirmationEnd = useEffectEvent(finishCalibration);
  useEffect(() => {
    if (!isDone) return undefined;
    const timeoutId = setTimeout(() => handleConfirmationEnd(), CONFIRMATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isDone]);

  return (
    <Screen
      header={
        <NavigationHeader
          variant="close"
          onDismiss={onCancel}
          trailing={isCameraOn && <Badge label="Camera on" tone="success" style={styles.badge} />}
        />
      }
      footer={
        <Button
          label={isDone ? 'Continue' : 'Skip for now'}
          variant={isDone ? 'primary' : 'secondary'}
          onPress={finishCalibration}
        />
      }
    >
      {isCameraOn && (
        <FaceTracker onEyeSample={handleEyeSample} onError={() => setHasCameraFailed(true)} />
      )}
      {hasCameraFailed && (
        <CameraErrorBanner
          action={{ label: 'Try again', onPress: () => setHasCameraFailed(false) }}
        />
      )}
      <EmptyState
        illustration={<FaceIllustration expression={expression} size={hasLargeText ? 120 : 208} />}
        title={title}
        message={message}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {CAMERA_PRIVACY_NOTE}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'center' } });
