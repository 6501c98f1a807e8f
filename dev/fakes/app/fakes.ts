import type { DeviceLocale } from '@weeknight/mobile/services/device-locale.ts';
import type { PlatformServices } from '@weeknight/mobile/services/services.ts';
import { DevApi } from '../../dev-api.ts';
import { FakeClock } from '../client/fake-clock.ts';
import { FakeNetwork } from '../client/fake-network.ts';
import { FakeStorage } from '../client/fake-storage.ts';
import { FakeAlertPlayer } from './fake-alert-player.ts';
import { FakeBillingClient } from './fake-billing-client.ts';
import { createFakeEyeTracker, FakeCamera } from './fake-camera.ts';
import { FakeCalendarReader } from './fake-calendar-reader.ts';
import { FakeDialogPresenter } from './fake-dialog-presenter.ts';
import { FakeFilePicker } from './fake-file-picker.ts';
import { FakeFileSharer } from './fake-file-sharer.ts';
import { FakeImageCache } from './fake-image-cache.ts';
import { FakeLinkOpener } from './fake-link-opener.ts';
import { FakeNetworkMonitor } from './fake-network-monitor.ts';
import { createFakePlatformSignIns } from './fake-platform-sign-ins.tsx';
import { FakeShareReceiver } from './fake-share-receiver.ts';
import { FakeSpeechSynthesizer } from './fake-speech-synthesizer.ts';
import { FakeTextSharer } from './fake-text-sharer.ts';
import { FakeTimerNotifier } from './fake-timer-notifier.ts';
import { FakeWakeLock } from './fake-wake-lock.ts';
import { downloadFakePage, FakePageBrowser } from './fake-web.ts';

/** One fake device, connected to the real dev server at `apiUrl`. */
export class Fakes implements PlatformServices {
  readonly apiUrl: string;
  readonly devApi: DevApi;
  readonly billingClient: FakeBillingClient;
  readonly network = new FakeNetwork({
    fetch: (url, init) => fetch(url, init),
    createSocket: (url) => new WebSocket(url),
  });
  readonly camera = new FakeCamera();
  alertPlayer = new FakeAlertPlayer();
  appVersion = '2.2.0';
  cameraPermission = this.camera;
  clock = new FakeClock();
  createSocket = this.network.createSocket;
  deviceLocale: DeviceLocale = { firstWeekday: 0, unitSystem: 'us', timeZone: 'America/New_York' };
  dialogPresenter = new FakeDialogPresenter();
  calendarReader = new FakeCalendarReader(this.dialogPresenter);
  downloadPage = downloadFakePage;
  EyeTracker = createFakeEyeTracker(this.camera);
  fetch = this.network.fetch;
  filePicker = new FakeFilePicker();
  generateId = (): string => crypto.randomUUID();
  imageCache = new FakeImageCache();
  linkOpener = new FakeLinkOpener();
  networkMonitor = new FakeNetworkMonitor(this.network);
  PageBrowser: PlatformServices['PageBrowser'] = FakePageBrowser;
  platformSignIns = createFakePlatformSignIns(this.dialogPresenter);
  reportError = (error: unknown): void => console.error(error);
  secureStorage = new FakeStorage();
  shareReceiver = new FakeShareReceiver();
  storage = new FakeStorage();
  speechSynthesizer = new FakeSpeechSynthesizer();
  textSharer = new FakeTextSharer();
  fileSharer = new FakeFileSharer(this.textSharer);
  timerNotifier = new FakeTimerNotifier();
  wakeLock = new FakeWakeLock();

  constructor(apiUrl: string) {
    this.apiUrl = apiUrl;
    this.devApi = new DevApi(apiUrl);
    this.billingClient = new FakeBillingClient(this.devApi, this.dialogPresenter);
  }
}
