/*
 * expo-router renders a form sheet as a full page in a browser and hides the screens before it.
 * This shows those screens again, dimmed, with the sheet at the bottom.
 */

[inert]:has(~ [data-sheet]:not([inert])) {
  display: flex !important;
}

[data-sheet] {
  background-color: rgb(0 0 0 / 45%) !important;
}

/* The backdrop. */
[data-sheet] > * > * {
  justify-content: flex-end;
}

/* The sheet. */
[data-sheet] > * > * > :first-child {
  overflow: hidden;
  border-radius: 28px 28px 0 0;
  box-shadow: 0 -1px 0 rgb(255 255 255 / 12%);

  /* The grabber. */
  &::before {
    content: '';
    position: absolute;
    inset: 6px 0 auto;
    width: 36px;
    height: 5px;
    margin: auto;
    border-radius: 3px;
    background: rgb(140 128 116 / 45%);
  }

  @media (prefers-reduced-motion: no-preference) {
    animation: slide-up 260ms cubic-bezier(0.2, 0.8, 0.2, 1);
  }
}

@keyframes slide-up {
  from {
    transform: translateY(100%);
  }
}
