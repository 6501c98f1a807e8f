import { formatCount } from '@weeknight/core/text/format-text.ts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useClientState } from '../../../hooks/use-client.ts';
import { Banner } from '../../../ui/banner.tsx';
import { useGroceryList } from '../use-grocery-list.ts';

export function UnavailableBanner(): ReactNode {
  const { unavailableGroups } = useGroceryList();
  const isCatalogLoading = useClientState((state) => state.catalogStatus === 'loading');
  if (unavailableGroups.length === 0 || isCatalogLoading) return null;
  return (
    <Banner
      message={`Ingredients are missing for ${formatCount(unavailableGroups.length, 'dinner')}.`}
      action={{ label: 'See why', onPress: () => router.push('/grocery-entries') }}
    />
  );
}
