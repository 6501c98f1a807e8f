import { AppRoot } from '@weeknight/mobile/app-root.tsx';
import { ServicesProvider } from '@weeknight/mobile/services/services-provider.tsx';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { AccessibilityInfo } from 'react-native';
import { ControlPanel } from './control-panel/control-panel.tsx';
import { CONTROL_PANEL_ID, DEVICE_WINDOW_NAME } from './device-frame.tsx';
import { emulateFontScale } from './emulate-font-scale.ts';
import { FormSheets } from './form-sheets.ts';
import { createPreview } from './preview.ts';
import './styles/device.css';
import './styles/switch.css';
import './styles/tab-bar.css';
import { SystemBars } from './system-bars.tsx';
import { SystemOverlays } from './system-overlays.tsx';
import { ThemeStyles } from './theme-styles.tsx';

/** Runs the app in this window, and its control panel in the parent window if that has room for one. */
export function startApp(): void {
  const preview = createPreview();
  const isFramed = window.name === DEVICE_WINDOW_NAME;
  window.preview = preview;
  if (window.previewFontScale) emulateFontScale(window.previewFontScale);
  // react-native-web always reports a screen reader, because a browser cannot detect one.
  Object.assign(AccessibilityInfo, { isScreenReaderEnabled: async () => false });
  document.documentElement.toggleAttribute('data-framed', isFramed);

  registerRootComponent(() => (
    <ServicesProvider services={preview.services}>
      <ThemeStyles />
      <AppRoot services={preview.services} />
      <FormSheets />
      <SystemOverlays fakes={preview.fakes} />
      {isFramed && <SystemBars />}
    </ServicesProvider>
  ));

  const panelContainer = window.parent.document.getElementById(CONTROL_PANEL_ID);
  if (panelContainer) createRoot(panelContainer).render(<ControlPanel {...preview} />);
}
