import { NativeTabs } from 'expo-router/native-tabs';
import type { ReactElement } from 'react';
import { CommittedRoute } from '../../navigation/committed-route.tsx';
import { TabAccessory } from '../../ui/tab-screen.tsx';
import { FONTS } from '../../ui/theme/typography.ts';
import { useTheme } from '../../ui/theme/use-theme.ts';
import { TimersBar } from '../cook/timers/timers-bar.tsx';
import { useUncheckedItemCount } from '../grocery/use-unchecked-item-count.ts';

const { Trigger } = NativeTabs;
/** One element, so that a change of the badge does not render every tab again. */
const TIMERS_BAR = <TimersBar />;

/** Automatic content insets are off because `TabScreen` applies them to scrolling and pinned views. */
export function AppTabs(): ReactElement {
  const { colors } = useTheme();
  const uncheckedItemCount = useUncheckedItemCount();
  return (
    <TabAccessory value={TIMERS_BAR}>
      {/* `NativeTabs` preloads its tabs on mount. */}
      <CommittedRoute>
        <NativeTabs
          backgroundColor={colors.background}
          shadowColor={colors.border}
          tintColor={colors.accent}
          iconColor={{ default: colors.textSecondary, selected: colors.accent }}
          labelStyle={{
            default: { fontFamily: FONTS.semiBold, color: colors.textSecondary },
            selected: { fontFamily: FONTS.semiBold, color: colors.accent },
          }}
          labelVisibilityMode="labeled"
          indicatorColor={colors.accentSubtle}
          rippleColor={colors.accentSubtle}
          badgeBackgroundColor={colors.accent}
          badgeTextColor={colors.onAccent}
          disableTransparentOnScrollEdge
        >
          <Trigger name="index" disableAutomaticContentInsets>
            <Trigger.Icon sf="calendar" md="calendar_month" />
            <Trigger.Label>This Week</Trigger.Label>
          </Trigger>
          <Trigger name="browse" disableAutomaticContentInsets>
            <Trigger.Icon sf="magnifyingglass" md="search" />
            <Trigger.Label>Browse</Trigger.Label>
          </Trigger>
          <Trigger name="groceries" disableAutomaticContentInsets>
            <Trigger.Icon
              sf={{ default: 'basket', selected: 'basket.fill' }}
              md="shopping_basket"
            />
            <Trigger.Label>Groceries</Trigger.Label>
            {uncheckedItemCount > 0 && <Trigger.Badge>{String(uncheckedItemCount)}</Trigger.Badge>}
          </Trigger>
          <Trigger name="collections" disableAutomaticContentInsets>
            <Trigger.Icon sf={{ default: 'bookmark', selected: 'bookmark.fill' }} md="bookmark" />
            <Trigger.Label>Collections</Trigger.Label>
          </Trigger>
        </NativeTabs>
      </CommittedRoute>
    </TabAccessory>
  );
}
