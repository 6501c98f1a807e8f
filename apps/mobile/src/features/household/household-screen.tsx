import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { HouseholdDetail } from './household-detail.tsx';
import { HouseholdIntroduction } from './household-introduction.tsx';

export function HouseholdScreen(): ReactElement {
  const { household } = useAccount();
  return household ? <HouseholdDetail household={household} /> : <HouseholdIntroduction />;
}
