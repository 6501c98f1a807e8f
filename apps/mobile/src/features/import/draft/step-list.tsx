import type { RecipeLine } from '@weeknight/core/import/recipe-content.ts';
import { listStepTimers, listTimedSteps } from '@weeknight/core/import/steps/timed-steps.ts';
import { formatList } from '@weeknight/core/text/format-text.ts';
import { formatDuration } from '@weeknight/core/time/format-duration.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../ui/section-header.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { EditableList, type ListProps } from './editable-list.tsx';
import { NumberField } from './number-field.tsx';
import { StepRow } from './step-row.tsx';

/** Gives each timer a row of its own, where it can be changed. */
function splitByTimer(step: RecipeLine): string[] {
  return listStepTimers(step).length > 1
    ? listTimedSteps(step).map(({ text }) => text)
    : [step.text];
}

export function StepList(props: ListProps): ReactElement {
  return (
    <EditableList
      {...props}
      listName="steps"
      header={<SectionHeader title="Steps" />}
      splitLine={splitByTimer}
      renderLine={(step, index) => <StepRow step={step} stepNumber={index + 1} />}
      renderFields={(step, changeText) => (
        <>
          <TextField
            label="Step"
            placeholder="Simmer for 10 minutes, until thick."
            value={step.text}
            multiline
            autoFocus
            onChangeText={changeText}
          />
          <TimerFields
            timers={listStepTimers(step)}
            onChange={(timerOverrideSeconds) =>
              props.editor.replaceLine(step.id, [{ ...step, timerOverrideSeconds }])
            }
          />
        </>
      )}
    />
  );
}

function TimerFields({
  timers,
  onChange,
}: {
  timers: number[];
  onChange: (timerSeconds: number) => void;
}): ReactElement {
  if (timers.length > 1) {
    const durations = timers.map((timerSeconds) => formatDuration(timerSeconds));
    return (
      <Text variant="small" color="textSecondary">
        {`Each timer gets its own step: ${formatList(durations)}.`}
      </Text>
    );
  }
  const minutes = Math.floor((timers[0] ?? 0) / 60);
  const seconds = (timers[0] ?? 0) % 60;
  return (
    <View style={styles.row}>
      <NumberField
        label="Timer minutes"
        placeholder="0"
        value={minutes}
        maxLength={4}
        onChange={(value) => onChange(value * 60 + seconds)}
      />
      <NumberField
        label="Timer seconds"
        placeholder="0"
        value={seconds}
        maxLength={2}
        onChange={(value) => onChange(minutes * 60 + value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
