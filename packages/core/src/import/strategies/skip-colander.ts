import { EQUIPMENT } from '../../recipes/equipment.ts';
import { buildAlternation } from '../../text/word-lists.ts';
import { DRAINING_PATTERN, type EquippedStep, usesEquipment } from './link-equipment.ts';
import { POTS } from './vessel-mentions.ts';

const LIFTABLE_NAME = buildAlternation(`
  pasta noodles spaghetti linguine fettuccine tagliatelle bucatini penne rigatoni macaroni gnocchi
  tortellini ravioli dumplings potatoes broccoli green-beans
`);
const ADDING_VERB = buildAlternation('add put place transfer tip toss stir combine');
const LIFTABLE_FOOD_PATTERN = new RegExp(
  String.raw`\b${ADDING_VERB}\b[^.]{0,30}?\b(${LIFTABLE_NAME})\b(?! (?:cooking )?water)`,
  'i',
);
const NEEDS_COLANDER_PATTERN =
  /\b(?:rinse|cold water|dry|cool|return|back|colander|strainer|sieve)\b/i;
const SMALL_PASTA_PATTERN = /\b(?:orzo|ditalini|pastina|couscous|acini)\b/i;

/** Drops the colander where boiled food goes straight into another pan or bowl. */
export function skipColander(steps: EquippedStep[]): EquippedStep[] {
  const [drainingStep, ...otherSteps] = steps.filter((step) => usesEquipment(step, 'colander'));
  if (!drainingStep || otherSteps.length > 0 || NEEDS_COLANDER_PATTERN.test(drainingStep.text))
    return steps;
  if (steps.some(({ mentions }) => mentions.some(({ name }) => SMALL_PASTA_PATTERN.test(name))))
    return steps;

  const index = steps.indexOf(drainingStep);
  const nearbySteps = steps.slice(index, index + 2);
  const nearbyText = nearbySteps.map(({ text }) => text).join(' ');
  const foodName = LIFTABLE_FOOD_PATTERN.exec(
    nearbyText.slice(nearbyText.search(DRAINING_PATTERN)),
  )?.[1];
  const pot = drainingStep.equipmentUses.find(({ name }) => POTS.includes(name))?.name;
  const hasDestination = steps
    .slice(0, index + 2)
    .flatMap((step) => step.equipmentUses)
    .some(({ name }) => name !== pot && (EQUIPMENT[name].kind === 'pan' || name === 'large bowl'));
  if (!foodName || !hasDestination || /\b(?:same|return|back)\b/i.test(nearbyText)) return steps;

  const liftingStep = {
    ...drainingStep,
    text: `${drainingStep.text} Skip the colander: instead of draining, lift the ${foodName.toLowerCase()} out with tongs or a slotted spoon.`,
    equipmentUses: drainingStep.equipmentUses.filter(({ name }) => name !== 'colander'),
  };
  return steps.map((step) => (step === drainingStep ? liftingStep : step));
}
