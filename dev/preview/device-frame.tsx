import { FONT_SOURCES } from '@weeknight/mobile/ui/theme/typography.ts';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import './styles/device-frame.css';
import { ThemeStyles } from './theme-styles.tsx';

export const CONTROL_PANEL_ID = 'control-panel';

/** A window with this name gets a phone's safe-area insets, status bar and home indicator. */
export const DEVICE_WINDOW_NAME = 'phone';

/** Loads the preview again in an iframe, so that the app measures a phone-sized window. */
export function DeviceFrame(): ReactElement {
  useFonts(FONT_SOURCES);
  return (
    <main className="preview-page">
      <ThemeStyles />
      <iframe name={DEVICE_WINDOW_NAME} title="Weeknight" src={window.location.href} />
      <aside id={CONTROL_PANEL_ID} />
    </main>
  );
}
