import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../ui/theme/tokens.ts';
import { ConnectionError } from './connection-error.tsx';

/** The state of content that failed to download and is not yet cached. */
export function DownloadError({ subject }: { subject: string }): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ConnectionError
        title={`Couldn’t load ${subject}`}
        message="Connect once to download them. After that they work offline."
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen },
});
