import { LARGE_TRANSFER_TIMEOUT_MS } from '@weeknight/client/api/api-client.ts';
import { ACCOUNT_ENDPOINTS } from '@weeknight/core/account/account-endpoints.ts';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useToday } from '../../hooks/use-today.ts';
import { useServices } from '../../services/services-provider.tsx';
import { Banner } from '../../ui/banner.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useTheme } from '../../ui/theme/use-theme.ts';

/** A `ListGroup` row that shares the user's data as a JSON file. */
export function ExportRow(): ReactElement {
  const { colors } = useTheme();
  const { client, fileSharer } = useServices();
  const today = useToday();

  const dataExport = useAsyncAction(async () => {
    const accountData = await client.api.requestJson(ACCOUNT_ENDPOINTS.exportAccount, {
      timeoutMs: LARGE_TRANSFER_TIMEOUT_MS,
    });
    await fileSharer.shareJsonFile(`weeknight-${today}.json`, JSON.stringify(accountData, null, 2));
  });

  return (
    <>
      <ListRow
        icon={Download}
        title="Export my data"
        aria-busy={dataExport.isPending}
        trailing={dataExport.isPending ? <ActivityIndicator color={colors.accent} /> : null}
        onPress={dataExport.run}
      />
      {dataExport.errorMessage && (
        <Banner tone="danger" message={dataExport.errorMessage} style={styles.error} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});
