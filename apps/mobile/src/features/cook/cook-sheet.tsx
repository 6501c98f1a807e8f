import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement } from 'react';
import { Sheet } from '../../ui/sheet.tsx';
import { THEMES } from '../../ui/theme/tokens.ts';
import { ColorSchemeOverride } from '../../ui/theme/use-theme.ts';

/** The native sheet shows this color below the content, in the bottom inset. */
const SCREEN_OPTIONS = { contentStyle: { backgroundColor: THEMES.dark.colors.background } };

/** A sheet that is dark in both color schemes, like Cook Mode. */
export function CookSheet(props: ComponentProps<typeof Sheet>): ReactElement {
  return (
    <ColorSchemeOverride value="dark">
      <Stack.Screen options={SCREEN_OPTIONS} />
      <StatusBar style="light" />
      <Sheet {...props} />
    </ColorSchemeOverride>
  );
}
