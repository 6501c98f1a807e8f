import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import type { Profile } from '@weeknight/core/account/account.ts';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useStoredState } from '../../hooks/use-stored-state.ts';
import { useServices } from '../../services/services-provider.tsx';
import { Button } from '../../ui/button.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Scene } from '../../ui/scene.tsx';
import { Screen } from '../../ui/screen.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { DefaultServingsRow } from '../preferences/default-servings-row.tsx';
import { UnitsRow } from '../preferences/units-row.tsx';
import { OnboardingHeader } from './onboarding-header.tsx';

/** Keeps the form's values when the user goes back a step. */
const DRAFT_KEY =
  defineStorageKey<Pick<Profile, 'displayName' | 'defaultServings' | 'units'>>('onboardingDraft');

export function ProfileStepScreen(): ReactElement {
  const { client, deviceLocale } = useServices();
  const { user } = useAccount();
  const [draft, updateDraft] = useStoredState(DRAFT_KEY, {
    displayName: user.displayName,
    defaultServings: user.defaultServings,
    units: deviceLocale.unitSystem,
  });
  const submission = useAsyncAction(() => client.updateProfile({ ...draft, isOnboarded: true }));

  function changeDraft(fields: Partial<typeof draft>): void {
    updateDraft((previousDraft) => ({ ...previousDraft, ...fields }));
    submission.clearError();
  }

  return (
    <Screen
      header={<OnboardingHeader stepIndex={2} onBack={navigateBack} />}
      footer={<Button label="Start planning" onPress={submission.run} />}
    >
      <LargeTitle title="Who’s cooking?" subtitle="We’ll size every recipe for your table." />
      <TextField
        label="Your name"
        placeholder="First name"
        hint="Only your household sees it."
        error={submission.errorMessage}
        value={draft.displayName}
        maxLength={LIMITS.nameLength}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(displayName) => changeDraft({ displayName })}
      />
      <ListGroup>
        <DefaultServingsRow
          value={draft.defaultServings}
          onChange={(defaultServings) => changeDraft({ defaultServings })}
        />
        <UnitsRow value={draft.units} onChange={(units) => changeDraft({ units })} />
      </ListGroup>
      <View style={styles.illustration}>
        <Scene name="portions" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignSelf: 'center', justifyContent: 'center', width: '80%' },
});
