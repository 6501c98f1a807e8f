import type { ReactElement } from 'react';
import { ListGroup } from '../../ui/list-group.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';

interface ListAndPlanSwitchProps {
  value: boolean;
  onChange: (includesListAndPlan: boolean) => void;
}

export function ListAndPlanSwitch({ value, onChange }: ListAndPlanSwitchProps): ReactElement {
  const outcome = value
    ? 'They’re added to the household’s, and stay there if you leave or are removed.'
    : 'Yours are put away, and come back if you leave or are removed.';
  return (
    <ListGroup footnote={`${outcome} You can’t change this later.`}>
      <SwitchRow title="Bring my list and plan" value={value} onChange={onChange} />
    </ListGroup>
  );
}
