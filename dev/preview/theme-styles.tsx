import { useTheme } from '@weeknight/mobile/ui/theme/use-theme.ts';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

/** Stand-ins for the tab bar's system symbols, in tab order. */
const TAB_ICON_RULES = [CalendarDays, Search, ShoppingBasket, Bookmark].map((TabIcon, index) => {
  const svg = encodeURIComponent(renderToStaticMarkup(<TabIcon color="black" />));
  return `[role='tab']:nth-child(${index + 1}) { --tab-icon: url("data:image/svg+xml,${svg}"); }`;
});

/** Defines the custom properties that the stylesheets read: the theme's colors and the tab icons. */
export function ThemeStyles(): ReactElement {
  const { colors } = useTheme();
  const declarations = Object.entries(colors).map(([name, value]) => `--${name}: ${value};`);
  return <style>{[`:root { ${declarations.join(' ')} }`, ...TAB_ICON_RULES].join('\n')}</style>;
}
