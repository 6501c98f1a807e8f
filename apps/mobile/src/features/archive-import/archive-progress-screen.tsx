import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import { useServices } from '../../services/services-provider.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Scene } from '../../ui/scene.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { describeProgress, getProgressFraction, type StoredImport } from './stored-import.ts';

interface ArchiveProgressScreenProps {
  storedImport: StoredImport;
  onCancel: () => void;
}

export function ArchiveProgressScreen({
  storedImport,
  onCancel,
}: ArchiveProgressScreenProps): ReactElement {
  const { wakeLock } = useServices();
  const isOnline = useIsOnline();
  const isUploading = storedImport.status === 'uploading';
  // A locked screen suspends the app, which pauses the upload.
  useEffect(
    () => (isUploading && isOnline ? wakeLock.acquireLock() : undefined),
    [isUploading, isOnline, wakeLock],
  );

  return (
    <Screen
      header={<NavigationHeader />}
      footer={isUploading && <Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      {!isOnline && (
        <Banner
          icon={CloudOff}
          message="You’re offline. This picks up where it left off when you’re back."
        />
      )}
      <EmptyState
        illustration={<Scene name="recipeTransfer" />}
        title="Moving your recipes in"
        message={
          isUploading
            ? 'You can keep using Weeknight while the file uploads.'
            : 'You can close the app while we finish.'
        }
      >
        <Card style={styles.card}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {storedImport.file.fileName}
          </Text>
          <ProgressBar label="Importing" fraction={getProgressFraction(storedImport)} />
          <Text variant="small" color="textSecondary" hasTabularDigits>
            {describeProgress(storedImport)}
          </Text>
        </Card>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
