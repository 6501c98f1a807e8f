import Bookmark from 'lucide-react-native/icons/bookmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';

const BENEFITS = [
  {
    icon: ShoppingBasket,
    title: 'One plan, one list',
    subtitle: 'Check off eggs and everyone sees it',
  },
  { icon: Bookmark, title: 'Shared collections', subtitle: 'Keep the house favorites together' },
  { icon: ShieldCheck, title: 'Everyone’s needs', subtitle: 'Plans follow each diet and allergy' },
];

export function HouseholdBenefits(): ReactElement {
  return (
    <ListGroup>
      {BENEFITS.map(({ icon, ...labels }) => (
        <ListRow key={labels.title} leading={<IconCircle icon={icon} size={40} />} {...labels} />
      ))}
    </ListGroup>
  );
}
