import type { DevicePage } from '@weeknight/client/import/device-page.ts';
import type { Ref } from 'react';

export interface BrowserState {
  url: string;
  status: 'loading' | 'loaded' | 'failed';
  canGoBack: boolean;
}

export interface PageBrowserHandle {
  goBack(): void;
  /** Serializes the page as it is shown now. Rejects if the page does not answer. */
  capturePage(): Promise<DevicePage>;
}

/** The props of an in-app browser, which fills its parent. */
export interface PageBrowserProps {
  ref: Ref<PageBrowserHandle>;
  initialUrl: string;
  onStateChange: (changes: Partial<BrowserState>) => void;
}
