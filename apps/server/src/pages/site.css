@font-face {
  font-family: Figtree;
  src: url('Figtree_400Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  src: url('Figtree_600SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Fraunces;
  font-weight: 600;
  src: url('Fraunces_600SemiBold.ttf');
  font-display: swap;
}

/* The values of apps/mobile/src/ui/theme/tokens.ts. */
:root {
  --background: #fbf7f0;
  --surface: #ffffff;
  --fill: #f1eadf;
  --border-strong: #94887a;
  --text-primary: #221c16;
  --text-secondary: #6f655a;
  --accent: #bc3812;
  --on-accent: #ffffff;
  --highlight: #855808;
  --highlight-subtle: #faebc8;
  --danger: #b0222e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #16120f;
    --surface: #241e19;
    --fill: #322a23;
    --border-strong: #80746a;
    --text-primary: #f7f0e6;
    --text-secondary: #b0a496;
    --accent: #ff8a5c;
    --on-accent: #22110a;
    --highlight: #f0c064;
    --highlight-subtle: #3b2e12;
    --danger: #ff9a9a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
  background: var(--background);
  color: var(--text-primary);
  font:
    1rem/1.55 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
h1,
h2 {
  font-family: Fraunces, Georgia, serif;
  font-weight: 600;
  line-height: 1.15;
}
header {
  padding: 28px 20px;
  color: var(--accent);
  font-size: 1.375rem;
  text-align: center;
}
main {
  flex: 1;
  padding: 16px 20px 40px;
  overflow-x: clip;
}
section,
article,
form {
  display: grid;
  gap: 16px;
}
section {
  max-width: 26rem;
  margin-inline: auto;
}
article {
  max-width: 40rem;
  margin-inline: auto;
}
form {
  gap: 8px;
}
/* The viewport limits large type, so that a word fits on a line at any text size. */
h1 {
  font-size: min(2.125rem, 14vw);
  text-wrap: balance;
}
h2 {
  margin: 16px 0 -8px;
  font-size: min(1.375rem, 11vw);
}
ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}
a,
li::marker {
  color: var(--accent);
}
strong,
label {
  color: var(--text-primary);
  font-weight: 600;
}
input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border-strong);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
input:has(+ .error) {
  border-color: var(--danger);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
footer,
.stores {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  font-size: 0.875rem;
}
footer {
  padding-bottom: 16px;
}
footer a,
.stores a {
  padding: 12px;
}
footer a {
  color: var(--text-secondary);
}

.centered {
  text-align: center;
  text-wrap: balance;
}
.centered h1 {
  font-size: min(1.75rem, 13vw);
}
.lead {
  color: var(--text-secondary);
  font-size: 1.0625rem;
}
.note {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.error {
  color: var(--danger);
  font-size: 0.875rem;
}
.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--highlight-subtle);
  color: var(--highlight);
  font-size: 0.875rem;
  font-weight: 600;
}
.code {
  padding: 12px;
  border-radius: 18px;
  background: var(--fill);
  font-size: min(1.75rem, 9vw);
  font-weight: 600;
  letter-spacing: 0.2em;
  user-select: all;
}
.button {
  display: grid;
  place-items: center;
  min-height: 54px;
  margin-top: 8px;
  padding: 8px 24px;
  border: 0;
  border-radius: 27px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}
.destructive {
  background: var(--danger);
}
.scene {
  width: 100%;
  max-width: 340px;
  height: auto;
  margin-inline: auto;
}
