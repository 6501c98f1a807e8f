/* expo-router renders native tabs as a text-only pill in a browser. This draws a phone's tab bar. */

[role='tablist'][aria-label='Main'] {
  position: static;
  order: 1;
  flex: none;
  width: 100%;
  max-width: none;
  height: calc(50px + var(--inset-bottom));
  padding: 0 8px var(--inset-bottom);
  overflow: visible;
  border-top: 1px solid var(--border);
  border-radius: 0;
  transform: none;

  & ~ [role='tabpanel'] {
    min-height: 0;
    outline: none;
  }

  [role='tab'] {
    display: grid;
    flex: 1;
    justify-items: center;
    align-content: center;
    gap: 2px;
    padding: 4px 0 0;
    background: none;
    color: var(--textSecondary);

    &[data-state='active'] {
      color: var(--accent);
    }

    /* `ThemeStyles` sets `--tab-icon`. */
    &::before {
      content: '' / '';
      width: 24px;
      height: 24px;
      background: currentColor;
      mask: var(--tab-icon) center / contain no-repeat;
    }

    /* The label. */
    > span {
      font-size: 11px !important;
      font-weight: normal;
    }

    /* The badge. */
    > div {
      inset: 3px auto auto calc(50% + 4px);
      min-width: 17px;
      height: 17px;
      padding: 0 5px;
      font-size: 11px;
      line-height: 17px;
    }
  }
}
