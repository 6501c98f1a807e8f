import { countUnsentChanges } from '@weeknight/client/count-unsent-changes.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { useClient } from '../../hooks/use-client.ts';
import { useConfirm } from '../../hooks/use-confirm.ts';
import { useCountUnsavedRecipes } from '../import/use-count-unsaved-recipes.ts';

const SYNCED_MESSAGE =
  'Your plan, list and recipes stay in your account. Running timers will stop.';

function describeLosses(changeCount: number, recipeCount: number): string {
  const paragraphs: string[] = [];
  if (changeCount > 0) {
    const subject = changeCount === 1 ? '1 change hasn’t' : `${changeCount} changes haven’t`;
    paragraphs.push(
      `${subject} synced yet and will be lost. To keep your changes, connect to the internet first.`,
    );
  }
  if (recipeCount > 0)
    paragraphs.push(`${formatCount(recipeCount, 'unsaved recipe draft')} will be lost.`);
  return paragraphs.join('\n\n');
}

/** Returns a function that asks before a sign-out. A warning of what would be lost replaces `message`. */
export function useConfirmSignOut(): (title: string, message?: string) => Promise<boolean> {
  const client = useClient();
  const confirm = useConfirm();
  const countUnsavedRecipes = useCountUnsavedRecipes();
  return (title, message = SYNCED_MESSAGE) => {
    const warning = describeLosses(countUnsentChanges(client), countUnsavedRecipes());
    return confirm({
      title,
      message: warning || message,
      confirmLabel: warning ? 'Sign out anyway' : 'Sign out',
      isDestructive: true,
    });
  };
}
