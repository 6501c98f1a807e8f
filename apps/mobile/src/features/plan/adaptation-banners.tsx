import {
  applySubstitutions,
  getOriginalRecipe,
} from '@weeknight/core/eaters/apply-substitutions.ts';
import { describeSubstitutions } from '@weeknight/core/eaters/describe-adaptation.ts';
import type { EaterProfile } from '@weeknight/core/eaters/eater-profile.ts';
import { listBeneficiaries } from '@weeknight/core/eaters/list-beneficiaries.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import {
  listSubstitutions,
  type Substitution,
} from '@weeknight/core/substitutions/substitution.ts';
import { formatList } from '@weeknight/core/text/format-text.ts';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';
import { useEaters } from '../../hooks/use-eaters.ts';
import { Banner } from '../../ui/banner.tsx';
import type { Action } from '../../ui/inline-action.tsx';

/** Produces " for Sam and Mia", the eaters for whom `adapted` improves on `recipe`. */
function describeBeneficiaries(
  recipe: CatalogRecipe,
  adapted: CatalogRecipe,
  eaters: EaterProfile[],
): string {
  const names = listBeneficiaries(adapted, recipe, eaters).map(({ displayName }) => displayName);
  return names.length > 0 ? ` for ${formatList(names)}` : '';
}

interface AdaptedBannerProps {
  recipe: CatalogRecipe;
  action?: Action;
}

/** Says how `recipe` differs from its original, and for whom. */
export function AdaptedBanner({ recipe, action }: AdaptedBannerProps): ReactElement | null {
  const eaters = useEaters();
  const substitutions = listSubstitutions(recipe);
  if (substitutions.length === 0) return null;
  const original = getOriginalRecipe(recipe);
  return (
    <Banner
      tone="success"
      icon={ArrowRightLeft}
      message={`Adapted${describeBeneficiaries(original, recipe, eaters)}: ${describeSubstitutions(original, substitutions)}.`}
      action={action}
    />
  );
}

interface AdaptationOfferProps {
  recipe: CatalogRecipe;
  substitutions: Substitution[];
  onAccept: () => void;
}

/** Offers to cook `recipe` with `substitutions` in place of its own. */
export function AdaptationOffer({
  recipe,
  substitutions,
  onAccept,
}: AdaptationOfferProps): ReactElement {
  const beneficiaries = describeBeneficiaries(
    recipe,
    applySubstitutions(recipe, substitutions),
    useEaters(),
  );
  const changes = describeSubstitutions(getOriginalRecipe(recipe), substitutions);
  return (
    <Banner
      tone="neutral"
      icon={ArrowRightLeft}
      message={`You can make it${beneficiaries} with ${changes || 'its original ingredients'}.`}
      action={{ label: 'Adapt it', onPress: onAccept }}
    />
  );
}
