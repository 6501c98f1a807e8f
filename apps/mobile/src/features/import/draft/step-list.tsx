import { DRAFT_LIMITS, type DraftStep } from '@weeknight/core/import/recipe-draft.ts';
import { extractTimers } from '@weeknight/core/import/steps/extract-timers.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../ui/section-header.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { EditableList, type ListProps } from './editable-list.tsx';
import { NumberField } from './number-field.tsx';
import { StepRow } from './step-row.tsx';

const BLANK_STEP: DraftStep = { text: '', timerSeconds: null };

export function StepList(props: ListProps<DraftStep>): ReactElement {
  return (
    <EditableList
      {...props}
      header={<SectionHeader title="Steps" />}
      itemName="step"
      blankItem={BLANK_STEP}
      renderItem={(step, index) => <StepRow step={step} stepNumber={index + 1} />}
      renderFields={(step, replaceItem) => (
        <StepFields step={step} onChange={(changedStep) => replaceItem([changedStep])} />
      )}
    />
  );
}

/** The timer follows the duration in the text until the user sets a different one. */
function changeStepText(step: DraftStep, text: string): DraftStep {
  const followsText = step.timerSeconds === (extractTimers(step.text)[0] ?? null);
  return { text, timerSeconds: followsText ? (extractTimers(text)[0] ?? null) : step.timerSeconds };
}

function StepFields({
  step,
  onChange,
}: {
  step: DraftStep;
  onChange: (step: DraftStep) => void;
}): ReactElement {
  const minutes = Math.floor((step.timerSeconds ?? 0) / 60);
  const seconds = (step.timerSeconds ?? 0) % 60;
  const changeTimer = (timerSeconds: number): void =>
    onChange({ ...step, timerSeconds: timerSeconds || null });
  return (
    <>
      <TextField
        label="Step"
        placeholder="Simmer for 10 minutes, until thick."
        value={step.text}
        maxLength={DRAFT_LIMITS.stepLength}
        multiline
        autoFocus
        onChangeText={(text) => onChange(changeStepText(step, text))}
      />
      <View style={styles.row}>
        <NumberField
          label="Timer minutes"
          placeholder="0"
          value={minutes}
          maxLength={4}
          onChange={(value) => changeTimer(value * 60 + seconds)}
        />
        <NumberField
          label="Timer seconds"
          placeholder="0"
          value={seconds}
          maxLength={2}
          onChange={(value) => changeTimer(minutes * 60 + value)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
