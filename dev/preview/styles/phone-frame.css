/* The page around the app on a wide window. */

.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#d9d2c5, #0b0908);
  color: var(--textPrimary);
  font:
    14px/20px system-ui,
    sans-serif;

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
    width: 340px;
    height: min(844px, 100vh - 40px);
    overflow-y: auto;
  }

  h1 {
    margin: 0;
    font-size: 18px;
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
    font-size: 11px;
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
    font-weight: 600;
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
