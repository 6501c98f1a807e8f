import type { DevicePage, PageDownloader } from '@weeknight/client/import/device-page.ts';
import type { PageBrowserProps } from '@weeknight/mobile/services/page-browser.ts';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { BROWSER_PAGES, DOWNLOADABLE_PAGES } from '../device-pages.ts';

function buildPage(url: string, html: string): DevicePage {
  return { url, contentType: 'text/html', content: new TextEncoder().encode(html) };
}

export const downloadFakePage: PageDownloader = async (url) => {
  const html = DOWNLOADABLE_PAGES[url];
  return html ? buildPage(url, html) : null;
};

/** Draws nothing and runs no script. A URL without a sample page fails to load. */
export function FakePageBrowser({ ref, initialUrl, onStateChange }: PageBrowserProps): null {
  const html = BROWSER_PAGES[initialUrl];
  const reportLoad = useEffectEvent(() => onStateChange({ status: html ? 'loaded' : 'failed' }));
  useEffect(() => reportLoad(), []);
  useImperativeHandle(ref, () => ({
    goBack(): void {},
    capturePage: async () => buildPage(initialUrl, html ?? ''),
  }));
  return null;
}
