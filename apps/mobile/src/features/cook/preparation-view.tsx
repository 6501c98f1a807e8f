import { getSteps, type CookSession } from '@weeknight/core/cooking/cook-session.ts';
import { findEaterConflicts } from '@weeknight/core/eaters/find-eater-conflicts.ts';
import { listHandTools } from '@weeknight/core/recipes/hand-tools.ts';
import { formatDuration } from '@weeknight/core/time/format-duration.ts';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useEaters } from '../../hooks/use-eaters.ts';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { RecipeImage } from '../../ui/recipes/recipe-image.tsx';
import { RiceAlternatives } from '../../components/rice-alternatives.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';
import { FeedbackNote } from '../feedback/feedback-card.tsx';
import { ReadAloudRow } from '../hands-free/read-aloud-row.tsx';
import { ConflictBanner } from '../plan/conflict-banner.tsx';
import { describeCookRequest } from './describe-cook-request.ts';
import { IngredientChecklist } from './ingredient-checklist.tsx';
import { FinishTime } from './steps/finish-time.tsx';
import { TimerAlertNotice } from './timers/timer-alert-notice.tsx';

/** The page before the first step: what to take out, and what an eater cannot have. */
export function PreparationView({ session }: { session: CookSession }): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { recipe, strategy } = session;
  const conflicts = findEaterConflicts(recipe, useEaters());
  const steps = getSteps(session);
  const equipmentNames = [
    ...new Set([...steps.flatMap((step) => step.equipment), ...listHandTools(steps)]),
  ];

  return (
    <ScrollView indicatorStyle="white" contentContainerStyle={styles.content}>
      <View style={styles.summary}>
        <View style={styles.labels}>
          <Text role="heading" variant="largeTitle">
            Get ready
          </Text>
          <Text variant="bodyStrong">{recipe.title}</Text>
          <Text variant="small" color="textSecondary">
            {describeCookRequest(session)}
            {strategy.totalMinutes !== null && ` · ${formatDuration(strategy.totalMinutes * 60)}`}
          </Text>
          <FinishTime session={session} />
        </View>
        {!hasLargeText && <RecipeImage image={recipe.image} style={styles.image} />}
      </View>
      <ConflictBanner conflicts={conflicts} />
      <FeedbackNote recipeId={recipe.id} />
      {session.timers.length > 0 && <TimerAlertNotice />}
      {equipmentNames.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title="Equipment" size="small" />
          <View style={styles.equipmentList}>
            {equipmentNames.map((name) => (
              <View key={name} style={styles.equipment}>
                <Text variant="bodyMedium">{name.replaceAll('-', ' ')}</Text>
              </View>
            ))}
          </View>
        </View>
      )}
      <View style={styles.section}>
        <SectionHeader title="Ingredients" size="small" />
        <IngredientChecklist session={session} />
        <RiceAlternatives request={session} />
      </View>
      <ListGroup>
        <ReadAloudRow />
      </ListGroup>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: SPACING.screen, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  labels: { flex: 1, gap: 2 },
  image: { width: 100, height: 100, borderRadius: RADII.card },
  section: { gap: SPACING.sm },
  equipmentList: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  equipment: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
}));
