import type { AppClient } from '@weeknight/client/app-client.ts';
import { getNativeDeviceLocale } from '@weeknight/mobile/adapters/native-device-locale.ts';
import { createServices, type Services } from '@weeknight/mobile/services/services.ts';
import { router, type ImperativeRouter } from 'expo-router';
import { Fakes } from '../fakes/app/fakes.ts';
import { chooseBrowserFile, saveBrowserFile } from './browser-files.ts';
import { BrowserStorage } from './browser-storage.ts';
import { persistClockOffset } from './clock-offset.ts';
import { FramePageBrowser } from './frame-page-browser.tsx';

const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';
const CAMERA_INTERVAL_MS = 100;

/** What the control panel and browser tests use to drive the app. */
export interface Preview {
  fakes: Fakes;
  services: Services;
  client: AppClient;
  router: ImperativeRouter;
}

declare global {
  interface Window {
    preview: Preview;
    /** Set by browser tests, whose server listens on a free port. */
    previewApiUrl?: string;
    /** Set by the screenshot tool: the phone's text size setting, where 2 is 200%. */
    previewFontScale?: number;
    /** Set by the screenshot tool: the clock's time at launch, in epoch milliseconds. */
    previewStartTime?: number;
  }
}

export function createPreview(): Preview {
  const fakes = new Fakes(window.previewApiUrl ?? DEFAULT_API_URL);
  if (window.previewStartTime) fakes.clock.setTime(window.previewStartTime);
  else persistClockOffset(fakes.clock);
  fakes.storage = new BrowserStorage();
  fakes.secureStorage = new BrowserStorage();
  fakes.deviceLocale = getNativeDeviceLocale();
  fakes.filePicker.chooseFile = chooseBrowserFile;
  fakes.fileSharer.onDownload = saveBrowserFile;
  fakes.PageBrowser = FramePageBrowser;
  setInterval(() => fakes.camera.emitOpenEyes(CAMERA_INTERVAL_MS), CAMERA_INTERVAL_MS);
  window.addEventListener('online', () => fakes.networkMonitor.setOnline(true));
  window.addEventListener('offline', () => fakes.networkMonitor.setOnline(false));

  const services = createServices(fakes);
  return { fakes, services, client: services.client, router };
}
