import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useHasPaidAccess } from '../../hooks/use-account.ts';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useClient } from '../../hooks/use-client.ts';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { openPaywall } from '../../navigation/open-paywall.ts';
import { RecipeSkeleton } from './recipe-skeleton.tsx';
import { SignatureNote } from './signature-note.tsx';

/** Replaces the ingredients and steps until the user has access and the catalog has reloaded. */
export function RestrictedContent(): ReactElement {
  const hasPaidAccess = useHasPaidAccess();
  const isOnline = useIsOnline();
  if (!hasPaidAccess) {
    return (
      <SignatureNote
        icon={Lock}
        eyebrow="Weeknight Plus"
        title="Cook it like a restaurant"
        text="Unlock the ingredients, the timeline and the technique behind this dinner, for your whole household."
      />
    );
  }
  if (isOnline) return <RecipeSkeleton />;
  return (
    <Banner
      icon={CloudOff}
      message="This dinner is unlocked. Connect once to download its ingredients and steps."
    />
  );
}

export function UnlockButton(): ReactElement {
  const client = useClient();
  const hasPaidAccess = useHasPaidAccess();
  const isOnline = useIsOnline();
  const retry = useAsyncAction(() => client.synchronize());
  if (!hasPaidAccess)
    return <Button label="Unlock this dinner" icon={Lock} onPress={() => openPaywall()} />;
  if (isOnline) return <Button label="Unlocking" isLoading />;
  return <Button label="Try again" isLoading={retry.isPending} onPress={retry.run} />;
}
