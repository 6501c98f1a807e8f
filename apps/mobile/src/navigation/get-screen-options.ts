import type { NativeStackNavigationOptions } from 'expo-router';
import { RADII } from '../ui/theme/tokens.ts';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetAllowedDetents: 'fitToContents',
  sheetCornerRadius: RADII.sheet,
  sheetGrabberVisible: true,
};

/** Derives a route's presentation from its directory: `(sheets)`, `(modals)` or neither. */
export function getScreenOptions(routeName: string): NativeStackNavigationOptions {
  if (routeName.startsWith('(sheets)/')) return SHEET_OPTIONS;
  if (routeName.startsWith('(modals)/'))
    return { presentation: 'fullScreenModal', animation: 'slide_from_bottom' };
  // Plan Week only animates like a modal: it opens Recipe Detail, and iOS cannot push above a modal.
  return routeName === 'plan-week' ? { animation: 'slide_from_bottom', gestureEnabled: false } : {};
}
