import { formatRecipeText } from '@weeknight/core/import/format-recipe-text.ts';
import type { RecipeContent } from '@weeknight/core/import/recipe-content.ts';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import { ListRow } from '../../ui/list-row.tsx';

export function ShareRecipeRow({ getContent }: { getContent: () => RecipeContent }): ReactElement {
  const { textSharer } = useServices();
  return (
    <ListRow
      icon={Share}
      title="Share as text"
      trailing={null}
      onPress={() => textSharer.shareText(formatRecipeText(getContent()))}
    />
  );
}
