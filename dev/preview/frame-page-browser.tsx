import {
  CAPTURE_PAGE_EXPRESSION,
  parseCapturedPage,
} from '@weeknight/client/import/capture-page.ts';
import type { PageBrowserProps } from '@weeknight/mobile/services/page-browser.ts';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { BROWSER_PAGES } from '../fakes/device-pages.ts';

/** Shows a sample page in an iframe, and captures it with the script that the device runs. */
export function FramePageBrowser({
  ref,
  initialUrl,
  onStateChange,
}: PageBrowserProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const html = BROWSER_PAGES[initialUrl];
  useImperativeHandle(ref, () => ({
    goBack(): void {},
    async capturePage() {
      const frameWindow = frameRef.current?.contentWindow as Window & typeof globalThis;
      return { ...parseCapturedPage(frameWindow.eval(CAPTURE_PAGE_EXPRESSION)), url: initialUrl };
    },
  }));
  return (
    <iframe
      ref={frameRef}
      title="Web page"
      srcDoc={html ?? ''}
      style={{ flex: 1, border: 0 }}
      onLoad={() => onStateChange({ status: html ? 'loaded' : 'failed' })}
    />
  );
}
