import { html, type Html } from './html.ts';
import type { SiteConfig } from '../context/site-config.ts';

export function renderContactSection({ developerName, supportEmail }: SiteConfig): Html {
  return html`<h2>Contact</h2>
    <p>
      Weeknight is published by <strong>${developerName}</strong>. For any question or request,
      write to <a href="mailto:${supportEmail}">${supportEmail}</a>.
    </p>`;
}
