import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@weeknight/core/account/account-schemas.ts';
import { html, type Html } from './html.ts';
import type { Page } from './layout.ts';
import type { SiteConfig } from '../context/site-config.ts';

const APP_SCHEME = 'weeknight';
export const SCENE_NAMES = ['sign-in', 'invitation', 'missing-page'] as const;

function renderStoreLinks({
  appStoreAppId,
  appIdentifier,
  androidCertificateFingerprints,
}: SiteConfig): Html | undefined {
  const links = [
    appStoreAppId && html`<a href="https://apps.apple.com/app/id${appStoreAppId}">App Store</a>`,
    androidCertificateFingerprints &&
      html`<a href="https://play.google.com/store/apps/details?id=${appIdentifier}"
        >Google Play</a
      >`,
  ];
  return links.some(Boolean) ? html`<p class="stores">No app yet? ${links}</p>` : undefined;
}

function buildLinkPage(
  site: SiteConfig,
  sceneName: (typeof SCENE_NAMES)[number],
  title: string,
  body: Html,
): Page {
  const content = html`<section class="centered">
    <img class="scene" src="/assets/${sceneName}.webp" alt="" width="900" height="576" />
    <h1>${title}</h1>
    ${body} ${renderStoreLinks(site)}
  </section>`;
  return { title, content };
}

/** Passes the token on to the app without redeeming it, because mail scanners open links. */
export function buildSignInPage(site: SiteConfig, token: string): Page {
  return buildLinkPage(
    site,
    'sign-in',
    'Finish signing in',
    html`<p class="lead">Open this page on the phone that has Weeknight.</p>
      <a class="button" href="${APP_SCHEME}://sign-in?token=${token}">Open Weeknight</a>
      <p class="note">
        On another device? Type the code from the email into the app instead. The link and the code
        work once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
      </p>`,
  );
}

/** Does not look the code up, so the page cannot be used to test codes. */
export function buildInvitePage(site: SiteConfig, inviteCode: string): Page {
  return buildLinkPage(
    site,
    'invitation',
    'You’re invited to dinner',
    html`<p class="lead">Join the household to share one dinner plan and one grocery list.</p>
      <p class="code" aria-label="Invite code">${inviteCode}</p>
      <a class="button" href="${APP_SCHEME}://invite/${inviteCode}">Join in Weeknight</a>
      <p class="note">Or open Household in the app and enter this code.</p>`,
  );
}

export function buildInvalidLinkPage(site: SiteConfig): Page {
  return buildLinkPage(
    site,
    'missing-page',
    'This link is incomplete',
    html`<p class="lead">
      Part of it may have been cut off. Open it again from the original message, or ask for a new
      one.
    </p>`,
  );
}
