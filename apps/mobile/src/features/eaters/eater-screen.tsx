import { LIMITS } from '@weeknight/core/api/limits.ts';
import { type EaterProfile, NO_PREFERENCES } from '@weeknight/core/eaters/eater-profile.ts';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useDiscardConfirmation } from '../../hooks/use-discard-confirmation.ts';
import { useEaters } from '../../hooks/use-eaters.ts';
import { useServices } from '../../services/services-provider.tsx';
import { Button } from '../../ui/button.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { AllergenPicker } from '../preferences/allergen-picker.tsx';
import { DietPicker } from '../preferences/diet-picker.tsx';
import { DislikePicker } from '../preferences/dislike-picker.tsx';
import { PreferenceSection } from '../preferences/preference-section.tsx';
import { SpiceLimitPicker } from '../preferences/spice-limit-picker.tsx';
import { useEaterEditor } from './use-eater-editor.ts';
import { usePrecomputedAdaptations } from './use-precomputed-adaptations.ts';

/** Edits the user or an eater without an account. Any other `eaterId` adds a new eater. */
export function EaterScreen(): ReactElement {
  const { eaterId } = useLocalSearchParams<{ eaterId?: string }>();
  const { generateId } = useServices();
  const { user, household } = useAccount();
  const { saveEater, removeEater } = useEaterEditor();
  const isUser = eaterId === user.id;
  const isEditable = isUser || !household?.members.some(({ id }) => id === eaterId);
  const eaters = useEaters();
  const savedEater = eaters.find(({ id }) => id === eaterId && isEditable);
  const [initialEater] = useState(
    () => savedEater ?? { ...NO_PREFERENCES, id: generateId(), displayName: '' },
  );
  const [eater, setEater] = useState(initialEater);
  const { allowClosing } = useDiscardConfirmation(
    JSON.stringify(eater) !== JSON.stringify(initialEater),
  );
  const nameInputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const isNew = initialEater.id !== eaterId;
  usePrecomputedAdaptations([...eaters.filter(({ id }) => id !== eater.id), eater]);

  function closeScreen(): void {
    allowClosing();
    navigateBack();
  }

  const submission = useAsyncAction(() => {
    try {
      saveEater(initialEater, eater);
    } catch (error) {
      // Focus scrolls the field and its error into view.
      nameInputRef.current?.focus();
      throw error;
    }
    closeScreen();
  });

  function changeEater(fields: Partial<EaterProfile>): void {
    setEater((previousEater) => ({ ...previousEater, ...fields }));
    submission.clearError();
  }

  return (
    <Screen
      header={
        <NavigationHeader
          title={isUser ? 'How you eat' : initialEater.displayName || 'Add someone'}
        />
      }
      footer={<Button label="Save" onPress={submission.run} />}
    >
      {!isUser && (
        <TextField
          ref={nameInputRef}
          label="Name"
          placeholder="First name"
          error={submission.errorMessage}
          value={eater.displayName}
          maxLength={LIMITS.nameLength}
          autoFocus={isNew}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={(displayName) => changeEater({ displayName })}
        />
      )}
      <PreferenceSection
        title="Allergies"
        subtitle="We hide dinners made with these. Always check the labels on what you buy."
      >
        <AllergenPicker
          value={eater.allergens}
          onChange={(allergens) => changeEater({ allergens })}
        />
      </PreferenceSection>
      <PreferenceSection
        title="Won’t eat"
        subtitle="We swap these, leave them out or plan something else."
      >
        <DislikePicker
          value={eater.dislikedFoods}
          onChange={(dislikedFoods) => changeEater({ dislikedFoods })}
        />
      </PreferenceSection>
      <PreferenceSection title="How much heat?">
        <SpiceLimitPicker
          value={eater.maxSpiceLevel}
          onChange={(maxSpiceLevel) => changeEater({ maxSpiceLevel })}
        />
      </PreferenceSection>
      <PreferenceSection title="Diet">
        <DietPicker value={eater.diets} onChange={(diets) => changeEater({ diets })} />
      </PreferenceSection>
      {!isUser && !isNew && (
        <Button
          variant="destructive"
          label={`Remove ${initialEater.displayName}`}
          onPress={() => {
            closeScreen();
            removeEater(initialEater);
          }}
        />
      )}
    </Screen>
  );
}
