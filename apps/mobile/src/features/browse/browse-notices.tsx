import { formatAllergens } from '@weeknight/core/diets/describe-diets.ts';
import { formatCount, formatList } from '@weeknight/core/text/format-text.ts';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { useEaters } from '../../hooks/use-eaters.ts';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import { Banner } from '../../ui/banner.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useDefaultFilters } from './use-default-filters.ts';

/** Returns "Hidden for Blair: 12 dinners that may contain sesame." */
export function useHiddenRecipesMessage(hiddenCount: number): string {
  const { user } = useAccount();
  const { allergens } = useDefaultFilters();
  const names = useEaters()
    .filter((eater) => eater.allergens.length > 0)
    .map((eater) => (eater.id === user.id ? 'you' : eater.displayName));
  return `Hidden for ${formatList(names)}: ${formatCount(hiddenCount, 'dinner')} that may contain ${formatAllergens(allergens, 'or')}.`;
}

export function BrowseNotices({ hiddenCount }: { hiddenCount: number }): ReactElement {
  const isOnline = useIsOnline();
  const hiddenRecipesMessage = useHiddenRecipesMessage(hiddenCount);
  return (
    <>
      {!isOnline && (
        <Banner
          icon={CloudOff}
          message="Offline. Recipes and search still work."
          style={styles.banner}
        />
      )}
      {hiddenCount > 0 && (
        <Banner
          tone="success"
          icon={EyeOff}
          message={hiddenRecipesMessage}
          action={{ label: 'Edit', onPress: () => router.push('/eaters') }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.screen },
});
