import { LIMITS } from '@weeknight/core/api/limits.ts';
import { renderContactSection } from './contact-section.ts';
import { html } from './html.ts';
import type { Page } from './layout.ts';
import type { SiteConfig } from '../context/site-config.ts';

export function buildTermsPage(site: SiteConfig): Page {
  const content = html`<article>
    <h1>Terms of use</h1>
    <p class="lead">
      Weeknight is for planning and cooking your household’s meals. By using it you agree to these
      terms.
    </p>

    <h2>Weeknight Plus</h2>
    <ul>
      <li>
        Plus is a monthly or annual subscription, billed to your App Store or Google Play account at
        the price shown before you confirm.
      </li>
      <li>
        It renews automatically unless you cancel in your store account at least 24 hours before the
        trial or the current period ends.
      </li>
      <li>The free trial is for new subscribers, once per store account.</li>
      <li>
        It covers your household, up to ${LIMITS.householdMembers} people, for as long as you’re a
        member.
      </li>
      <li>Deleting the app or your account doesn’t cancel it. Refunds are handled by the store.</li>
      <li>When it ends, you can still open and cook the recipes you imported.</li>
    </ul>

    <h2>Allergies and food safety</h2>
    <p>
      Diet and allergen labels are worked out from ingredient names and can be wrong, and brands
      differ. Always read the package. Cooking times are estimates, so check that food is cooked
      through. Nothing in the app is medical advice.
    </p>

    <h2>Recipes</h2>
    <p>
      Our recipes and pictures are for your personal use. What you add stays yours, and you allow us
      to store it and show it to your household. An imported recipe still belongs to its author:
      import only what you may keep for personal use.
    </p>

    <h2>The service</h2>
    <p>
      Don’t disrupt Weeknight or use other people’s accounts. We may close an account that does. As
      far as the law allows, the app is provided as it is, without warranties, and we aren’t liable
      for indirect losses. These terms don’t limit your rights as a consumer.
    </p>

    ${renderContactSection(site)}
  </article>`;
  return { title: 'Terms of use', content };
}
