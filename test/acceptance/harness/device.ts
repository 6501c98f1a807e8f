import type { Page } from '@playwright/test';
import type { Account } from '@weeknight/core/account/account.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { DevApi, type DevSessionRequest } from '../../../dev/dev-api.ts';

/** One phone: the preview in a browser context of its own. `window.preview` exposes its fakes. */
export class Device {
  readonly page: Page;
  readonly devApi = new DevApi(process.env.API_URL!);

  constructor(page: Page) {
    this.page = page;
  }

  /** Opens the preview, signed out, with a phone's safe-area insets. */
  static async open(page: Page): Promise<Device> {
    // Keeps Metro from reloading the page when a source file changes.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    await page.addInitScript((apiUrl) => {
      window.name = 'phone';
      window.previewApiUrl = apiUrl;
    }, process.env.API_URL);
    const device = new Device(page);
    await device.launch();
    return device;
  }

  /** Cold-starts the app at `path`. Storage survives; the other fakes are reset. */
  async launch(path = '/'): Promise<void> {
    await this.page.goto(process.env.PREVIEW_URL + path);
    await this.page.getByRole('heading').or(this.page.getByRole('button')).first().waitFor();
  }

  /** Signs in, by default as a new onboarded user, and waits for the catalog and rows. */
  async signIn(request: DevSessionRequest = {}): Promise<Account> {
    const session = await this.devApi.createSession(request);
    await this.page.evaluate(async (newSession) => {
      await window.preview.client.startSession(newSession);
      await window.preview.client.synchronize();
    }, session);
    await this.page.waitForURL(({ pathname }) => pathname !== '/welcome');
    return session.account;
  }

  /** Signs in to a new copy of the sample household, whose plan starts today. */
  signInToSampleAccount(request: DevSessionRequest = {}): Promise<Account> {
    return this.signIn({ sampleStartDate: true, ...request });
  }

  navigate(path: string): Promise<void> {
    return this.page.evaluate((href) => window.preview.router.navigate(href), path);
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.page.evaluate(
      (value) => window.preview.fakes.networkMonitor.setOnline(value),
      isOnline,
    );
  }

  /** Shares `text` to the app, as the system share sheet does. */
  shareText(text: string): Promise<void> {
    return this.page.evaluate((value) => window.preview.fakes.shareReceiver.shareText(value), text);
  }

  applyMutations(mutations: Mutation[]): Promise<void> {
    return this.page.evaluate(
      (values) => void window.preview.client.applyMutations(values),
      mutations,
    );
  }
}
