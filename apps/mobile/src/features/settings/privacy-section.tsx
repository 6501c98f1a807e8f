import { LARGE_TRANSFER_TIMEOUT_MS } from '@weeknight/client/api/api-client.ts';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useToday } from '../../hooks/use-today.ts';
import { useServices } from '../../services/services-provider.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useTheme } from '../../ui/theme/use-theme.ts';
import { useCookingHistory } from '../cook/history/use-cooking-history.ts';

export function PrivacySection(): ReactElement {
  const { colors } = useTheme();
  const { apiUrl, client, fileSharer, linkOpener } = useServices();
  const today = useToday();
  const cookingHistory = useCookingHistory();
  const externalLinkIcon = <Icon icon={ArrowUpRight} size={18} color="borderStrong" />;

  const dataExport = useAsyncAction(async () => {
    const serverData = await client.api.requestJson<object>('GET', '/v1/account/export', {
      timeoutMs: LARGE_TRANSFER_TIMEOUT_MS,
    });
    await fileSharer.shareJsonFile(
      `weeknight-${today}.json`,
      JSON.stringify({ ...serverData, cookingHistory }, null, 2),
    );
  });

  return (
    <>
      <ListGroup
        title="Privacy"
        footnote="No ads. Camera frames and calendar details never leave your phone."
      >
        <ListRow
          role="link"
          icon={ShieldCheck}
          title="Privacy policy"
          trailing={externalLinkIcon}
          onPress={() => linkOpener.openUrl(`${apiUrl}/privacy`)}
        />
        <ListRow
          role="link"
          icon={FileText}
          title="Terms of use"
          trailing={externalLinkIcon}
          onPress={() => linkOpener.openUrl(`${apiUrl}/terms`)}
        />
        <ListRow
          icon={Download}
          title="Export my data"
          aria-busy={dataExport.isPending}
          trailing={dataExport.isPending ? <ActivityIndicator color={colors.accent} /> : null}
          onPress={dataExport.run}
        />
      </ListGroup>
      {dataExport.errorMessage && <Banner tone="danger" message={dataExport.errorMessage} />}
    </>
  );
}
