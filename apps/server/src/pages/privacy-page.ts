import { renderContactSection } from './contact-section.ts';
import { html } from './html.ts';
import type { Page } from './layout.ts';
import type { SiteConfig } from '../context/site-config.ts';

export function buildPrivacyPage(site: SiteConfig): Page {
  const content = html`<article>
    <h1>Privacy policy</h1>
    <p class="lead">
      We add no ads, analytics or tracking to Weeknight, and we don’t sell your data.
    </p>

    <h2>What we store</h2>
    <ul>
      <li>
        Your email address and name, and your Apple or Google account identifier if you sign in that
        way.
      </li>
      <li>Your diets, allergens, dislikes, spice limit, units, usual servings and dinner time.</li>
      <li>
        The names, diets, allergens, dislikes and spice limits of the people you add to your table.
        Your household keeps these if you leave it or delete your account.
      </li>
      <li>
        Your household, dinner plan, cooking history, grocery list, collections, ratings and notes,
        and the recipes and photos you add.
      </li>
      <li>The links you ask us to import, for 30 days.</li>
      <li>
        Your subscription’s plan, status and dates. Apple or Google takes the payment, and we never
        see your card.
      </li>
      <li>A hash of your IP address, briefly, to limit sign-in and invite attempts.</li>
    </ul>
    <p>We use these only to run the app, and we email you only the codes you ask for.</p>

    <h2>What your household sees</h2>
    <p>
      Members see your name, how you eat, the people you add, your imported recipes, whether your
      subscription covers them, and the shared plan, list and collections. They don’t see your email
      address or personal collections.
    </p>

    <h2>Who else receives data</h2>
    <p>
      Our hosting provider stores this data for us, and our email provider gets your address to
      deliver your codes. Apple or Google gets a random account number with a purchase, so that we
      can tell whose it is.
    </p>

    <h2>How we protect your data</h2>
    <ul>
      <li>Everything between the app and our server is encrypted in transit with HTTPS.</li>
      <li>There are no passwords. We store sign-in codes, links and sessions only as hashes.</li>
      <li>
        Your phone keeps your session in its secure storage, and signing out erases the app’s data
        from it.
      </li>
      <li>The server checks your session and your household membership on every request.</li>
    </ul>

    <h2>Your camera</h2>
    <p>
      Hands-free cooking reads winks on your phone. Camera frames stay in memory and are never
      recorded or uploaded. The face detector is Google’s ML Kit, which sends Google usage metrics,
      device details and a per-installation identifier, never images. It isn’t created until you
      turn on hands-free.
    </p>

    <h2>Your calendar</h2>
    <p>
      Planning your week reads only when you’re busy or free. Event titles, locations and attendees
      are never stored or sent. Your plan keeps only whether each night was busy or light.
    </p>

    <h2>Keeping, exporting and deleting</h2>
    <p>
      We keep your data until you delete it or your account. In Settings you can export your data as
      a file or delete your account. You can also
      <a href="/delete-account">delete it here</a>, without the app. Deletion is immediate. Your
      household keeps its plan, list and collections, and the recipes you imported that it uses,
      with nothing that names you. Pictures of your other imports are removed within 31 days.
    </p>

    ${renderContactSection(site)}
  </article>`;
  return { title: 'Privacy policy', content };
}
