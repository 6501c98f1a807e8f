import {
  CAPTURE_PAGE_EXPRESSION,
  parseCapturedPage,
} from '@weeknight/client/import/capture-page.ts';
import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { PageBrowserProps } from '../services/page-browser.ts';

const CAPTURE_TIMEOUT_MS = 10 * SECOND_MS;
/** Tells the capture from the messages that a page's own scripts post. */
const MESSAGE_PREFIX = 'weeknight-page:';
const CAPTURE_SCRIPT = `window.ReactNativeWebView.postMessage('${MESSAGE_PREFIX}' + ${CAPTURE_PAGE_EXPRESSION}); true;`;
/** The library converts 'normal' only on iOS. Android's native prop requires a number. */
const NORMAL_DECELERATION_RATE = 0.998;
const WEB_URL_PATTERN = /^(?:https?|about):/i;

export function NativePageBrowser({
  ref,
  initialUrl,
  onStateChange,
}: PageBrowserProps): ReactElement {
  const webViewRef = useRef<WebView<object>>(null);
  const resolveCaptureRef = useRef<(json: string) => void>(null);
  const reportFailure = (): void => onStateChange({ status: 'failed' });

  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
    capturePage: () =>
      new Promise<string>((resolve, reject) => {
        resolveCaptureRef.current = resolve;
        setTimeout(
          () => reject(new Error(`The page posted no capture within ${CAPTURE_TIMEOUT_MS} ms`)),
          CAPTURE_TIMEOUT_MS,
        );
        webViewRef.current?.injectJavaScript(CAPTURE_SCRIPT);
      }).then(parseCapturedPage),
  }));

  return (
    <WebView<object>
      ref={webViewRef}
      source={{ uri: initialUrl }}
      // A URL outside this list would open another app without a tap. The next prop blocks it.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => WEB_URL_PATTERN.test(url)}
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (/^https?:/i.test(targetUrl))
          webViewRef.current?.injectJavaScript(
            `location.assign(${JSON.stringify(targetUrl)}); true;`,
          );
      }}
      allowsInlineMediaPlayback
      decelerationRate={NORMAL_DECELERATION_RATE}
      // No sign-in to a site outlives the browser, and no page gets the camera. On Android,
      // plugins/with-private-web-view.ts completes both.
      incognito
      mediaCapturePermissionGrantType="deny"
      onNavigationStateChange={({ url, canGoBack }) => onStateChange({ url, canGoBack })}
      onLoad={() => onStateChange({ status: 'loaded' })}
      onError={reportFailure}
      onContentProcessDidTerminate={reportFailure}
      onRenderProcessGone={reportFailure}
      onMessage={({ nativeEvent: { data } }) => {
        if (data.startsWith(MESSAGE_PREFIX))
          resolveCaptureRef.current?.(data.slice(MESSAGE_PREFIX.length));
      }}
    />
  );
}
