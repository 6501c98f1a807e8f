import { downloadPage } from '@weeknight/client/import/device-page.ts';
import { systemClock } from '@weeknight/core/time/clock.ts';
import { randomUUID } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';
import appConfig from '../../app.json';
import type { PlatformServices } from '../services/services.ts';
import { createNativeAlertPlayer } from './native-alert-player.ts';
import { nativeBillingClient } from './native-billing-client.ts';
import { nativeCalendarReader } from './native-calendar-reader.ts';
import { getNativeDeviceLocale } from './native-device-locale.ts';
import { nativeDialogPresenter } from './native-dialog-presenter.ts';
import { nativeCameraPermission, NativeEyeTracker } from './native-eye-tracker.tsx';
import { nativeFilePicker } from './native-file-picker.ts';
import { nativeFileSharer } from './native-file-sharer.ts';
import { nativeImageCache } from './native-image-cache.ts';
import { nativeLinkOpener } from './native-link-opener.ts';
import { createNativeNetworkMonitor } from './native-network-monitor.ts';
import { NativePageBrowser } from './native-page-browser.tsx';
import { createNativePlatformSignIns } from './native-platform-sign-ins.ts';
import { nativeSecureStorage } from './native-secure-storage.ts';
import { nativeShareReceiver } from './native-share-receiver.ts';
import { nativeSpeechSynthesizer } from './native-speech-synthesizer.ts';
import { nativeTextSharer } from './native-text-sharer.ts';
import { createNativeTimerNotifier } from './native-timer-notifier.ts';
import { nativeWakeLock } from './native-wake-lock.ts';

export function createNativeServices(apiUrl: string): PlatformServices {
  return {
    alertPlayer: createNativeAlertPlayer(),
    apiUrl,
    appVersion: appConfig.expo.version,
    billingClient: nativeBillingClient,
    cameraPermission: nativeCameraPermission,
    calendarReader: nativeCalendarReader,
    clock: systemClock,
    createSocket: (url) => new WebSocket(url),
    deviceLocale: getNativeDeviceLocale(),
    dialogPresenter: nativeDialogPresenter,
    downloadPage,
    EyeTracker: NativeEyeTracker,
    fetch: (url, init) => fetch(url, init),
    filePicker: nativeFilePicker,
    fileSharer: nativeFileSharer,
    generateId: randomUUID,
    imageCache: nativeImageCache,
    linkOpener: nativeLinkOpener,
    networkMonitor: createNativeNetworkMonitor(),
    PageBrowser: NativePageBrowser,
    platformSignIns: createNativePlatformSignIns(),
    // The system log only: the app sends no diagnostics.
    reportError: (error) => console.error(error),
    secureStorage: nativeSecureStorage,
    shareReceiver: nativeShareReceiver,
    storage: createMMKV(),
    speechSynthesizer: nativeSpeechSynthesizer,
    textSharer: nativeTextSharer,
    timerNotifier: createNativeTimerNotifier(),
    wakeLock: nativeWakeLock,
  };
}
