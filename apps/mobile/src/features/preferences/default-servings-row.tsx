import { MAX_SERVINGS, MIN_SERVINGS } from '@weeknight/core/recipes/recipe.ts';
import type { ReactElement } from 'react';
import { ControlRow } from '../../ui/control-row.tsx';
import { Stepper } from '../../ui/stepper.tsx';

interface DefaultServingsRowProps {
  value: number;
  onChange: (servings: number) => void;
}

export function DefaultServingsRow(props: DefaultServingsRowProps): ReactElement {
  return (
    <ControlRow title="Usually cooking for">
      <Stepper
        label="servings"
        min={MIN_SERVINGS}
        max={MAX_SERVINGS}
        formatValue={(servings) => (servings === 1 ? 'Just me' : `${servings} people`)}
        {...props}
      />
    </ControlRow>
  );
}
