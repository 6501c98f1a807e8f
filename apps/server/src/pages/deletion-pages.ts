import { SIGN_IN_CODE_LENGTH } from '@weeknight/core/account/account-schemas.ts';
import { html, type Html } from './html.ts';
import type { Page } from './layout.ts';

const SUBSCRIPTION_NOTICE = html`<p class="notice">
  Deleting your account doesn’t cancel Weeknight Plus. If you subscribe, cancel in your App Store or
  Google Play account.
</p>`;

function buildFormPage(title: string, body: Html): Page {
  const content = html`<section>
    <h1>${title}</h1>
    ${body}
  </section>`;
  return { title, content };
}

function renderFieldError(errorMessage: string | undefined): Html | undefined {
  return errorMessage
    ? html`<p class="error" id="error" role="alert">${errorMessage}</p>`
    : undefined;
}

export function buildDeletionEmailPage(email = '', errorMessage?: string): Page {
  return buildFormPage(
    'Delete your account',
    html`<p class="lead">
        This permanently removes your profile and your own plan, list, collections and recipes. Your
        household keeps what it shares. We’ll email you a code to confirm.
      </p>
      ${SUBSCRIPTION_NOTICE}
      <form method="post" action="/delete-account">
        <label for="email">Email address</label>
        <input
          id="email"
          name="email"
          type="email"
          value="${email}"
          autocomplete="email"
          aria-describedby="error"
          required
        />
        ${renderFieldError(errorMessage)}
        <button class="button">Email me a code</button>
      </form>
      <p class="note">
        If you chose Hide My Email with Apple, enter the relay address shown in your Apple Account
        settings.
      </p>`,
  );
}

export function buildDeletionCodePage(email: string, errorMessage?: string): Page {
  return buildFormPage(
    'Check your email',
    html`<p class="lead">
        To delete your account for good, enter the code we sent to<br /><strong>${email}</strong>
      </p>
      <form method="post" action="/delete-account/confirm">
        <input name="email" type="hidden" value="${email}" />
        <label for="code">${SIGN_IN_CODE_LENGTH}-digit code</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          aria-describedby="error"
          required
        />
        ${renderFieldError(errorMessage)}
        <button class="button destructive">Delete my account</button>
      </form>
      <p class="note">
        No email? Check your spam folder, or <a href="/delete-account">ask for a new code</a>.
      </p>`,
  );
}

export function buildDeletionSuccessPage(): Page {
  return buildFormPage(
    'Your account is deleted',
    html`<p class="lead">
        Thanks for cooking with us. The app clears its offline copy the next time it connects.
      </p>
      ${SUBSCRIPTION_NOTICE}`,
  );
}
