import type { ReactElement } from 'react';
import { ListGroup } from '../../ui/list-group.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';

const INCLUDED_OUTCOMES = {
  create: 'Everyone you invite will see them.',
  join: 'If you both planned a night, the household’s dinner stays.',
};

interface ListAndPlanSwitchProps {
  action: keyof typeof INCLUDED_OUTCOMES;
  value: boolean;
  onChange: (includesListAndPlan: boolean) => void;
}

export function ListAndPlanSwitch({
  action,
  value,
  onChange,
}: ListAndPlanSwitchProps): ReactElement {
  const outcome = value
    ? INCLUDED_OUTCOMES[action]
    : 'Yours are put away, and come back if you leave.';
  return (
    <ListGroup footnote={`${outcome} You can’t change this later.`}>
      <SwitchRow title="Bring my list and plan" value={value} onChange={onChange} />
    </ListGroup>
  );
}
