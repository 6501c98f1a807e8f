import { LIMITS } from '@weeknight/core/api/limits.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useServices } from '../../services/services-provider.tsx';
import { Button } from '../../ui/button.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { DishFan } from '../../ui/recipes/dish-fan.tsx';
import { Screen } from '../../ui/screen.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { DefaultServingsRow } from '../preferences/default-servings-row.tsx';
import { UnitsRow } from '../preferences/units-row.tsx';
import { OnboardingHeader } from './onboarding-header.tsx';

export function ProfileStepScreen(): ReactElement {
  const { client, deviceLocale } = useServices();
  const { user } = useAccount();
  const [displayName, setDisplayName] = useState(user.displayName);
  const [defaultServings, setDefaultServings] = useState(user.defaultServings);
  const [units, setUnits] = useState(deviceLocale.unitSystem);
  const submission = useAsyncAction(() =>
    client.updateProfile({ displayName, defaultServings, units, isOnboarded: true }),
  );

  return (
    <Screen
      header={<OnboardingHeader stepIndex={1} onBack={navigateBack} />}
      footer={<Button label="Start planning" onPress={submission.run} />}
    >
      <LargeTitle title="Who’s cooking?" subtitle="We’ll size every recipe for your table." />
      <TextField
        label="Your name"
        placeholder="First name"
        hint="Only your household sees it."
        error={submission.errorMessage}
        value={displayName}
        maxLength={LIMITS.nameLength}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(text) => {
          setDisplayName(text);
          submission.clearError();
        }}
      />
      <ListGroup>
        <DefaultServingsRow value={defaultServings} onChange={setDefaultServings} />
        <UnitsRow value={units} onChange={setUnits} />
      </ListGroup>
      <View style={styles.illustration}>
        <DishFan names={['tacos', 'spaghetti', 'salmon']} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignSelf: 'center', justifyContent: 'center', width: '80%' },
});
