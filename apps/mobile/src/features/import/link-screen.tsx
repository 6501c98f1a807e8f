import { findLinks } from '@weeknight/core/import/text/find-links.ts';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { EntryAlternatives } from './entry-alternatives.tsx';
import { ImportIllustration } from './import-illustration.tsx';
import type { SendImportEvent } from './import-machine.ts';

export function LinkScreen({ send }: { send: SendImportEvent }): ReactElement {
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();
  const [linkText, setLinkText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function submitLink(): void {
    if (findLinks(linkText).length > 0) send({ type: 'submitText', text: linkText });
    else setErrorMessage('Enter a web link, like example.com/pea-soup.');
  }

  async function submitClipboard(): Promise<void> {
    const text = await getStringAsync().catch(() => '');
    if (text.trim() === '')
      setErrorMessage('There’s nothing to paste. Copy the recipe’s link first.');
    else send({ type: 'submitText', text });
  }

  return (
    <Screen header={<NavigationHeader />} contentStyle={styles.content}>
      {!hasLargeText && <ImportIllustration />}
      <LargeTitle
        title="Import a recipe"
        subtitle="From a recipe site, or a post or video with the recipe in its caption."
      />
      {!isOnline && (
        <Banner icon={CloudOff} message="You’re offline. Importing a link needs a connection." />
      )}
      <View style={styles.form}>
        <TextField
          label="Recipe link"
          placeholder="https://"
          value={linkText}
          error={errorMessage}
          inputMode="url"
          autoComplete="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onChangeText={(text) => {
            setLinkText(text);
            setErrorMessage(null);
          }}
          onSubmitEditing={submitLink}
        />
        {linkText === '' ? (
          <Button label="Paste copied link" icon={ClipboardPaste} onPress={submitClipboard} />
        ) : (
          <Button label="Import recipe" onPress={submitLink} />
        )}
      </View>
      <EntryAlternatives send={send}>
        <ListRow
          icon={FolderInput}
          title="Bring a whole collection"
          subtitle="From Paprika, Mela and others"
          onPress={() => router.push('/import-archive')}
        />
      </EntryAlternatives>
      <Banner
        tone="neutral"
        icon={Share}
        message="Quicker still: tap Share in any app and choose Weeknight."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  form: { gap: SPACING.md },
});
