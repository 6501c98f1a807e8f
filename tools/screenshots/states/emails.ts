import { buildDeletionEmail, buildSignInEmail } from '@weeknight/server/auth/code-emails.ts';
import { captureState } from '../capture-state.ts';

const EMAIL_BUILDERS = { 'sign-in': buildSignInEmail, deletion: buildDeletionEmail };

for (const [stateName, buildEmail] of Object.entries(EMAIL_BUILDERS)) {
  captureState(`email--${stateName}`, async ({ device: { page } }) => {
    const link = `${process.env.API_URL}/sign-in?token=sample`;
    const { html } = buildEmail('sam@example.com', '481207', link);
    await page.route('**/email', (route) =>
      route.fulfill({ contentType: 'text/html', body: html }),
    );
    await page.goto(`${process.env.API_URL}/email`);
  });
}
