import { uploadPage } from '@weeknight/client/import/import-page.ts';
import { NO_RECIPE_MESSAGE } from '@weeknight/core/import/import-job.ts';
import { getSiteName } from '@weeknight/core/import/text/find-links.ts';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import type { BrowserState, PageBrowserHandle } from '../../services/page-browser.ts';
import { useServices } from '../../services/services-provider.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { useTheme } from '../../ui/theme/use-theme.ts';
import { useAndroidBackButton } from '../../ui/use-android-back-button.ts';
import type { SendImportEvent } from './import-machine.ts';

const NO_RECIPE_ADVICE = `${NO_RECIPE_MESSAGE}. Open the whole recipe, caption or transcript, then try again.`;

interface BrowserScreenProps {
  initialUrl: string;
  send: SendImportEvent;
}

/** Shows a page in the app, and imports it as the user sees it. */
export function BrowserScreen({ initialUrl, send }: BrowserScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { client, PageBrowser } = useServices();
  const browserRef = useRef<PageBrowserHandle>(null);
  const initialState: BrowserState = { url: initialUrl, status: 'loading', canGoBack: false };
  const [{ url, status, canGoBack }, setBrowserState] = useState(initialState);
  const [urlWithoutRecipe, setUrlWithoutRecipe] = useState<string | null>(null);

  const pageImport = useAsyncAction(async () => {
    setUrlWithoutRecipe(null);
    const page = await browserRef.current?.capturePage();
    const draft = page && (await uploadPage(client.api, page)).draft;
    // The user has closed the browser, and may have started another draft.
    if (!browserRef.current) return;
    if (draft) send({ type: 'openDraft', draft });
    else setUrlWithoutRecipe(url);
  });
  const errorMessage = urlWithoutRecipe === url ? NO_RECIPE_ADVICE : pageImport.errorMessage;

  useAndroidBackButton(() =>
    canGoBack && browserRef.current ? browserRef.current.goBack() : send({ type: 'closePage' }),
  );

  const backButton = canGoBack && status !== 'failed' && (
    <IconButton
      icon={ArrowLeft}
      label="Previous page"
      onPress={() => browserRef.current?.goBack()}
    />
  );
  const header = (
    <NavigationHeader
      variant="close"
      title={getSiteName(url)}
      trailing={
        status === 'loading' ? (
          <ActivityIndicator aria-label="Loading the page" color={colors.accent} />
        ) : (
          backButton
        )
      }
      onDismiss={() => send({ type: 'closePage' })}
    />
  );
  if (status === 'failed') {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CloudOff}
          tone="highlight"
          title="The page didn’t load"
          message="Check your connection and the link."
        >
          <Button label="Reload" onPress={() => setBrowserState(initialState)} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <>
          {errorMessage ? (
            <Banner tone="danger" message={errorMessage} />
          ) : (
            <Text variant="small" color="textSecondary" align="center">
              We read the page, never your sign-in or what you type.
            </Text>
          )}
          <Button
            label="Import this recipe"
            isLoading={pageImport.isPending}
            onPress={pageImport.run}
          />
        </>
      }
    >
      <View style={styles.page}>
        <PageBrowser
          ref={browserRef}
          initialUrl={initialUrl}
          onStateChange={(changes) => setBrowserState((state) => ({ ...state, ...changes }))}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: {
    flex: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
