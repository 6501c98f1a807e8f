import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ExportRow } from './export-row.tsx';

export function PrivacySection(): ReactElement {
  const { apiUrl, linkOpener } = useServices();
  const externalLinkIcon = <Icon icon={ArrowUpRight} size={18} color="borderStrong" />;
  return (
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
      <ExportRow />
    </ListGroup>
  );
}
