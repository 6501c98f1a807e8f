import type { Evening } from '@weeknight/core/plan/night-load.ts';
import type { ProposedNight } from '@weeknight/core/plan/proposal/proposal.ts';
import { formatCalendarDate } from '@weeknight/core/time/format-date.ts';
import { formatDuration } from '@weeknight/core/time/format-duration.ts';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { NightThumbnail } from '../plan/night-thumbnail.tsx';
import { getNightTitle, getPlannedNight } from '../plan/planned-night.ts';
import type { Plan } from '../plan/use-plan.ts';
import { EveningBar } from './evening-bar.tsx';
import { getNightNote } from './get-night-note.ts';
import { NightLoadBadge } from './night-load-badge.tsx';

interface NightSummaryProps {
  plan: Plan;
  night: ProposedNight;
  evening: Evening;
}

export function NightSummary({ plan, night, evening }: NightSummaryProps): ReactElement {
  const { date, recipe, status, nightLoad } = night;
  const isNarrow = useWindowDimensions().width < 360;
  const hasLargeText = useHasLargeText();
  const shownNight =
    status === 'fixed' ? getPlannedNight(plan, date) : { date, entry: null, recipe };
  const totalMinutes =
    recipe?.strategies[shownNight.entry?.strategy ?? 'quickest'].totalMinutes ?? null;
  const note = getNightNote(plan, night);

  return (
    <View style={styles.summary}>
      {!hasLargeText && <NightThumbnail night={shownNight} size={isNarrow ? 48 : 76} />}
      <View style={styles.labels}>
        <View style={styles.line}>
          <Text variant="eyebrow" color="textSecondary">
            {formatCalendarDate(date, 'weekdayAndDay')}
          </Text>
          <NightLoadBadge nightLoad={nightLoad} />
        </View>
        <Text variant="subheading" numberOfLines={3}>
          {getNightTitle(shownNight)}
        </Text>
        <View style={styles.line}>
          {totalMinutes !== null && (
            <Text variant="small" color="textSecondary">
              {formatDuration(totalMinutes * 60)}
            </Text>
          )}
          <EveningBar evening={evening} />
        </View>
        {note !== null && (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1, gap: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    minHeight: 18,
  },
});
