import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useConfirm } from '../../hooks/use-confirm.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { TextField } from '../../ui/text-field.tsx';
import type { SendImportEvent } from './import-machine.ts';

interface PasteScreenProps {
  text: string;
  errorMessage: string | null;
  send: SendImportEvent;
}

export function PasteScreen({ text, errorMessage, send }: PasteScreenProps): ReactElement {
  const confirm = useConfirm();
  const isBlank = text.trim() === '';

  async function discardText(): Promise<void> {
    const confirmation = {
      title: 'Discard this text?',
      confirmLabel: 'Discard',
      isDestructive: true,
    };
    if (isBlank || (await confirm(confirmation))) send({ type: 'discardText' });
  }

  return (
    <Screen
      header={<NavigationHeader onDismiss={discardText} />}
      footer={
        <>
          {errorMessage && <Banner tone="danger" message={errorMessage} />}
          <Button
            label="Read recipe"
            disabled={isBlank}
            onPress={() => send({ type: 'submitText', text })}
          />
        </>
      }
    >
      <LargeTitle
        title="Paste a recipe"
        subtitle="No need to tidy it. Bullets, emoji and hashtags are fine."
      />
      <TextField
        label="Recipe text"
        placeholder={'Pea toast\n100 g peas\n2 slices rye bread\nBoil the peas for 3 minutes…'}
        value={text}
        multiline
        autoFocus
        style={styles.input}
        onChangeText={(changedText) => send({ type: 'changeText', text: changedText })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { height: 240 } });
