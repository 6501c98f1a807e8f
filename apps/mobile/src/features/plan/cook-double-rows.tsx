import { buildCookDoubleMutations, type DoubleBatch } from '@weeknight/core/plan/cook-double.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { Fragment, useState, type ReactElement } from 'react';
import { Divider } from '../../ui/divider.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { describeGroups, getDateAppearance } from './entry-appearance.ts';
import { EntryThumbnail } from './entry-thumbnail.tsx';
import { formatDateName } from './format-plan-date.ts';
import { usePlanEditor } from './use-plan-editor.ts';
import type { Plan } from './use-plan.ts';

interface CookDoubleRowsProps {
  plan: Plan;
  group: PlanGroup;
  batches: DoubleBatch[];
  submitSheet: (applyAction: () => void) => void;
}

/** "Cook double" takes one press, unless its leftovers displace a recipe: then the user picks the date. */
export function CookDoubleRows({
  plan,
  group,
  batches,
  submitSheet,
}: CookDoubleRowsProps): ReactElement | null {
  const { applyEdit } = usePlanEditor();
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstBatch] = batches;
  if (!firstBatch) return null;

  function describeBatch({ servings, leftoversDate }: DoubleBatch): string {
    return `${servings} servings, with leftovers on ${formatDateName(leftoversDate, plan.today)}`;
  }

  function cookDouble(batch: DoubleBatch): void {
    submitSheet(() =>
      applyEdit((context) => buildCookDoubleMutations(context, group, batch), describeBatch(batch)),
    );
  }

  function renderOption(batch: DoubleBatch): ReactElement {
    const { leftoversDate, displacedGroups, displacementDate } = batch;
    const appearance = getDateAppearance(plan, leftoversDate);
    return (
      <Fragment key={leftoversDate}>
        <Divider />
        <ListRow
          title={`Leftovers on ${formatDateName(leftoversDate, plan.today)}`}
          subtitle={`${describeGroups(plan, displacedGroups)} moves to ${formatDateName(displacementDate, plan.today)}`}
          leading={<EntryThumbnail appearance={appearance} size={40} isRound />}
          onPress={() => cookDouble(batch)}
        />
      </Fragment>
    );
  }

  const { servings, displacedGroups } = firstBatch;
  const needsChoice = displacedGroups.length > 0;
  return (
    <>
      <ListRow
        title={servings === 2 * group.servings ? 'Cook double' : 'Cook extra'}
        subtitle={
          needsChoice
            ? `${servings} servings. Pick a night for the leftovers.`
            : describeBatch(firstBatch)
        }
        aria-expanded={needsChoice ? isExpanded : undefined}
        trailing={<IconCircle icon={isExpanded ? ChevronUp : CopyPlus} size={36} />}
        onPress={() => (needsChoice ? setIsExpanded(!isExpanded) : cookDouble(firstBatch))}
      />
      {needsChoice && isExpanded && batches.map(renderOption)}
    </>
  );
}
