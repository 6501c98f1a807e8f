import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useClient } from '../../hooks/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';

/** The state of content that failed to download and is not yet cached. */
export function DownloadError({ subject }: { subject: string }): ReactElement {
  const client = useClient();
  const retry = useAsyncAction(() => client.synchronize());
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={CloudOff}
        tone="highlight"
        title={`Couldn’t load ${subject}`}
        message={
          retry.errorMessage ?? 'Connect once to download them. After that they work offline.'
        }
      >
        <Button label="Try again" isLoading={retry.isPending} onPress={retry.run} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen },
});
