import { html, type Html } from './html.ts';

export interface Page {
  title: string;
  content: Html;
}

export function renderDocument({ title, content }: Page): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title} · Weeknight</title>
        <link rel="stylesheet" href="/assets/site.css" />
      </head>
      <body>
        <header>Weeknight</header>
        <main>${content}</main>
        <footer>
          <a href="/privacy">Privacy policy</a>
          <a href="/terms">Terms</a>
          <a href="/delete-account">Delete account</a>
        </footer>
      </body>
    </html>`.markup;
}
