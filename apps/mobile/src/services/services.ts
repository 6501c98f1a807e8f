import { AppClient } from '@weeknight/client/app-client.ts';
import type { ClientOptions } from '@weeknight/client/context/client-options.ts';
import type { PageDownloader } from '@weeknight/client/import/device-page.ts';
import type { DeviceStorage } from '@weeknight/client/storage/device-storage.ts';
import type { ComponentType } from 'react';
import type { AlertPlayer } from './alert-player.ts';
import type { BillingClient } from './billing-client.ts';
import type { CalendarReader } from './calendar-reader.ts';
import type { DeviceLocale } from './device-locale.ts';
import type { DialogPresenter } from './dialog-presenter.ts';
import type { CameraPermission, EyeTrackerProps } from './eye-tracker.ts';
import type { FilePicker } from './file-picker.ts';
import type { FileSharer } from './file-sharer.ts';
import type { ImageCache } from './image-cache.ts';
import type { LinkOpener } from './link-opener.ts';
import type { NetworkMonitor } from './network-monitor.ts';
import type { PageBrowserProps } from './page-browser.ts';
import type { PlatformSignIn } from './platform-sign-in.ts';
import type { ShareReceiver } from './share-receiver.ts';
import type { SpeechSynthesizer } from './speech-synthesizer.ts';
import type { TextSharer } from './text-sharer.ts';
import type { TimerNotifier } from './timer-notifier.ts';
import type { WakeLock } from './wake-lock.ts';

/** What an entry point hands in: native adapters on a phone, fakes in the preview and in tests. */
export interface PlatformServices extends ClientOptions {
  alertPlayer: AlertPlayer;
  appVersion: string;
  billingClient: BillingClient;
  cameraPermission: CameraPermission;
  calendarReader: CalendarReader;
  deviceLocale: DeviceLocale;
  dialogPresenter: DialogPresenter;
  downloadPage: PageDownloader;
  EyeTracker: ComponentType<EyeTrackerProps>;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  imageCache: ImageCache;
  linkOpener: LinkOpener;
  networkMonitor: NetworkMonitor;
  PageBrowser: ComponentType<PageBrowserProps>;
  platformSignIns: PlatformSignIn[];
  shareReceiver: ShareReceiver;
  speechSynthesizer: SpeechSynthesizer;
  textSharer: TextSharer;
  timerNotifier: TimerNotifier;
  wakeLock: WakeLock;
}

export interface Services extends Omit<PlatformServices, 'storage'> {
  client: AppClient;
  storage: DeviceStorage;
}

export function createServices(platformServices: PlatformServices): Services {
  const client = new AppClient(platformServices);
  return { ...platformServices, client, storage: client.storage };
}
