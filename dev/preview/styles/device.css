/* What a phone's hardware and operating system draw around the app. */

:root {
  --inset-top: env(safe-area-inset-top);
  --inset-bottom: env(safe-area-inset-bottom);
  --system-font: Figtree_400Regular, system-ui, sans-serif;
  --system-font-strong: Figtree_600SemiBold, system-ui, sans-serif;
  color-scheme: light dark;
}

:root[data-framed] {
  --inset-top: 54px;
  --inset-bottom: 34px;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

#root * {
  scrollbar-width: none;
}

/* Yoga, unlike CSS, lets a text shrink below its longest word. */
:where(#root [dir='auto'], #root input) {
  min-width: 0;
}

#root :is(input, textarea) {
  outline: none;
}

/* A native multiline input grows with its text. */
#root textarea {
  field-sizing: content;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100;
  color: var(--textPrimary);
  pointer-events: none;

  [data-dark='true'] > & {
    color: white;
  }
}

.status-bar {
  inset: 0 28px auto 44px;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--inset-top);
  font: 16px var(--system-font-strong);
}

.status-bar time {
  flex: 1;
}

.home-indicator {
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: currentColor;
}
