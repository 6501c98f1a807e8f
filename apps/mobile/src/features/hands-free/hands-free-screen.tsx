import { getOppositeField } from '@weeknight/core/gestures/eye-sample.ts';
import type { Sensitivity } from '@weeknight/core/gestures/gesture-thresholds.ts';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClientState } from '../../hooks/use-client.ts';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { CalibrationRow } from './calibration-row.tsx';
import { CAMERA_PRIVACY_NOTE } from './camera-privacy-note.ts';
import { FaceIllustration } from './face-illustration.tsx';
import { getDefaultRightEyeField } from './get-default-right-eye-field.ts';
import { ReadAloudRow } from './read-aloud-row.tsx';
import { useHandsFreeSettings } from './use-hands-free-settings.ts';

const SENSITIVITY_OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'standard', label: 'Standard' },
  { value: 'high', label: 'High' },
] as const;

const SENSITIVITY_HINTS: Record<Sensitivity, string> = {
  low: 'Needs a longer, firmer wink. Choose this if steps move by accident.',
  standard: 'Right for most people. Blinks never count.',
  high: 'Accepts a quicker, lighter wink. Choose this if winks get missed.',
};

export function HandsFreeScreen(): ReactElement {
  const { settings, updateSettings } = useHandsFreeSettings();
  const defaultField = useClientState((state) => getDefaultRightEyeField(state.config));
  const hasLargeText = useHasLargeText();
  const swappedField = getOppositeField(defaultField);

  return (
    <Screen header={<NavigationHeader />}>
      <LargeTitle title="Hands-free" />
      <View style={styles.introduction}>
        {!hasLargeText && <FaceIllustration expression="winking" size={88} />}
        <Text color="textSecondary" style={styles.fill}>
          In Cook Mode, wink your right eye for the next step and your left eye to go back.
        </Text>
      </View>
      <ListGroup title="Wink sensitivity">
        <View style={styles.sensitivity}>
          <SegmentedControl
            label="Wink sensitivity"
            options={SENSITIVITY_OPTIONS}
            value={settings.sensitivity}
            onChange={(sensitivity) => updateSettings({ sensitivity })}
          />
          <Text variant="small" color="textSecondary">
            {SENSITIVITY_HINTS[settings.sensitivity]}
          </Text>
        </View>
      </ListGroup>
      <ListGroup footnote={CAMERA_PRIVACY_NOTE}>
        <CalibrationRow />
        <SwitchRow
          icon={ArrowLeftRight}
          title="Swap eyes"
          subtitle="If a right wink goes back"
          value={settings.rightEyeField === swappedField}
          onChange={(isSwapped) =>
            updateSettings({ rightEyeField: isSwapped ? swappedField : defaultField })
          }
        />
        <ReadAloudRow />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  fill: { flex: 1 },
  sensitivity: { gap: SPACING.md, padding: SPACING.lg },
});
