/* The page around the app on a wide window. */

.preview-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#d9d2c5, #0b0908);
  color: var(--textPrimary);
  font: 14px/20px var(--system-font);

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 10px solid light-dark(#221c16, #3a312a);
    border-radius: 58px;
    box-shadow: 0 24px 60px rgb(40 25 10 / 30%);
  }

  aside {
    display: grid;
    align-content: start;
    gap: 10px;
    grid-template-columns: repeat(auto-fill, minmax(300px, 1fr));
    grid-auto-rows: max-content;
    width: min(660px, 100vw - 500px);
    height: min(844px, 100vh - 40px);
    overflow-y: auto;
  }

  header {
    grid-column: 1 / -1;
  }

  h1 {
    margin: 0;
    font:
      22px/30px Fraunces_600SemiBold,
      serif;
  }

  section {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
    padding: 14px;
    border-radius: 16px;
    background: var(--background);
  }

  h2,
  p {
    width: 100%;
    margin: 0;
  }

  h2 {
    color: var(--textSecondary);
    font: 11px var(--system-font-strong);
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }

  output {
    font:
      600 24px/32px ui-monospace,
      monospace;
    letter-spacing: 0.15em;
    user-select: all;
  }

  label {
    display: flex;
    align-items: center;
    gap: 6px;
  }

  button,
  select,
  input:not([type='checkbox'], [type='radio']) {
    max-width: 100%;
    padding: 7px 12px;
    border: 0;
    border-radius: 10px;
    background: var(--fill);
    color: inherit;
    font: inherit;
  }

  button {
    font-family: var(--system-font-strong);
    cursor: pointer;

    &:active,
    &:disabled {
      opacity: 0.5;
    }

    &[aria-pressed='true'] {
      background: var(--textPrimary);
      color: var(--background);
    }
  }

  input {
    accent-color: var(--accent);
  }
}
