import { html, type Html } from './html.ts';
import type { SiteConfig } from './site-config.ts';

export function renderContactSection({ supportEmail }: SiteConfig): Html {
  const instruction = supportEmail
    ? html`Write to <a href="mailto:${supportEmail}">${supportEmail}</a>.`
    : 'Reply to any email from Weeknight.';
  return html`<h2>Questions</h2>
    <p>${instruction}</p>`;
}
