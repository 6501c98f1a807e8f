import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasPaidAccess } from '../../hooks/use-account.ts';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import type { PickedFile } from '../../services/file-picker.ts';
import { useServices } from '../../services/services-provider.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Scene } from '../../ui/scene.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { openPaywall } from '../../navigation/open-paywall.ts';
import type { StoredImport } from './stored-import.ts';

const FILE_TYPES_BY_APP = {
  Paprika: '.paprikarecipes',
  Mela: '.melarecipes',
  Crouton: '.crumb or .zip',
  'Recipe Keeper or Weeknight': '.zip',
};

interface ChooseFileScreenProps {
  failedImport: StoredImport | null;
  onChoose: (file: PickedFile) => void;
  onClose: () => void;
}

export function ChooseFileScreen({
  failedImport,
  onChoose,
  onClose,
}: ChooseFileScreenProps): ReactElement {
  const { filePicker } = useServices();
  const hasPaidAccess = useHasPaidAccess();
  const choice = useAsyncAction(async () => {
    const file = await filePicker.pickFile();
    if (file) onChoose(file);
  });

  function closeScreen(): void {
    navigateBack();
    onClose();
  }

  return (
    <Screen
      header={<NavigationHeader onDismiss={closeScreen} />}
      footer={
        <>
          {choice.errorMessage && (
            <Banner
              tone="danger"
              message="That file couldn’t be opened. Check that your phone has room for a copy of it."
            />
          )}
          <Button
            label={failedImport ? 'Choose another file' : 'Choose the file'}
            icon={FolderOpen}
            isLoading={choice.isPending}
            onPress={hasPaidAccess ? choice.run : () => openPaywall()}
          />
        </>
      }
    >
      {failedImport ? (
        <>
          <LargeTitle title="Couldn’t import it" subtitle={failedImport.file.fileName} />
          <Banner tone="danger" message={failedImport.errorMessage ?? ''} />
        </>
      ) : (
        <>
          <View style={styles.illustration}>
            <Scene name="recipeBox" />
          </View>
          <LargeTitle
            title="Bring your recipes"
            subtitle="Export them from your old app, save the file on this phone, then choose it here."
          />
        </>
      )}
      <ListGroup footnote="Each recipe keeps its main photo, notes and rating. Categories become collections, and nothing that you already have is added twice.">
        {Object.entries(FILE_TYPES_BY_APP).map(([appName, fileType]) => (
          <ListRow key={appName} title={appName} value={fileType} />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', width: 230, paddingTop: SPACING.sm },
});
