import { getErrorMessage } from '@weeknight/client/api/errors.ts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useConfirm } from '../../hooks/use-confirm.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { useTheme } from '../../ui/theme/use-theme.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';

interface ConfirmedActionRowProps {
  icon: LucideIcon;
  title: string;
  isDestructive?: boolean;
  disabled?: boolean;
  confirmation: { title: string; message: string; confirmLabel: string };
  sendRequest: () => Promise<void>;
  successMessage: string;
}

/** A row that asks for confirmation, sends a request and shows the outcome in a toast. */
export function ConfirmedActionRow({
  confirmation,
  sendRequest,
  successMessage,
  ...rowProps
}: ConfirmedActionRowProps): ReactElement {
  const { colors } = useTheme();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const request = useAsyncAction(async () => {
    showToast({ message: await sendRequest().then(() => successMessage, getErrorMessage) });
  });

  async function confirmRequest(): Promise<void> {
    if (await confirm({ ...confirmation, isDestructive: rowProps.isDestructive }))
      await request.run();
  }

  return (
    <ListRow
      {...rowProps}
      disabled={rowProps.disabled || request.isPending}
      trailing={request.isPending ? <ActivityIndicator color={colors.textPrimary} /> : null}
      onPress={confirmRequest}
    />
  );
}
