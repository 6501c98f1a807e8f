import { formatManualItem } from '@weeknight/core/grocery/format-grocery-item.ts';
import type { RejectedGroup } from '@weeknight/core/sync/group-outcome.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { use, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient, useClientState } from '../../../hooks/use-client.ts';
import { Banner } from '../../../ui/banner.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { ToastContext, useShowToast } from '../../../ui/toast/toast-provider.tsx';

function listTypedFields(mutation: Mutation): (string | null | undefined)[] {
  switch (mutation.type) {
    case 'addManualItems':
      return mutation.items.map(formatManualItem);
    case 'updateManualItems':
      return [mutation.changes.name];
    case 'updateFoodSettings':
      return [mutation.changes.displayName, mutation.changes.note];
    default:
      return [];
  }
}

function listTypedTexts({ mutations }: RejectedGroup): string[] {
  return mutations.flatMap(listTypedFields).flatMap((text) => text ?? []);
}

/** Dismisses a toast with `message` while this screen is focused, since the banner replaces it. */
function useToastDismissal(message: string | undefined): void {
  const toast = use(ToastContext);
  const showToast = useShowToast();
  const isReplaced = useIsFocused() && toast !== null && toast.message === message;
  useLayoutEffect(() => {
    if (isReplaced) showToast(null);
  }, [isReplaced, showToast]);
}

/** Gives back what the server rejected. Items return to the field, one a line, through `onRestore`. */
export function RejectedInputBanner({
  onRestore,
}: {
  onRestore: (text: string) => void;
}): ReactNode {
  const client = useClient();
  const group = useClientState((state) => state.rejectedGroups).find(
    (candidate) => listTypedTexts(candidate).length > 0,
  );
  useToastDismissal(group?.message);
  if (!group) return null;

  const { id, mutations, code, message } = group;
  const texts = listTypedTexts(group);
  const addsItems = mutations.some(({ type }) => type === 'addManualItems');
  const summary = texts.length > 1 ? `“${texts[0]}” and ${texts.length - 1} more` : `“${texts[0]}”`;
  const reason = code === 'invalid_mutation' ? '' : ` ${message}`;

  function restoreInput(): void {
    if (addsItems) onRestore(texts.join('\n'));
    else client.applyMutations(mutations);
    client.dismissRejectedGroup(id);
  }

  return (
    <View style={styles.row}>
      <Banner
        tone="danger"
        message={`Couldn’t ${addsItems ? 'add' : 'save'} ${summary}.${reason}`}
        action={{ label: addsItems ? 'Edit' : 'Try again', onPress: restoreInput }}
        style={styles.banner}
      />
      <IconButton
        icon={X}
        label="Discard"
        tone="plain"
        onPress={() => client.dismissRejectedGroup(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  banner: { flex: 1 },
});
