import { getScreenOptions } from '@weeknight/mobile/navigation/get-screen-options.ts';
import { navigateBack } from '@weeknight/mobile/ui/navigate-back.ts';
import { useNavigationContainerRef } from 'expo-router';
import { useLayoutEffect } from 'react';
import './styles/sheet.css';

/** In a browser, a stack's screens are siblings, and all but the focused one are inert. */
const PUSHED_SCREEN_SELECTOR = '[inert] + :not([inert], [inert] *)';
/** The container of a sheet's content, which fills its screen. */
const BACKDROP_SELECTOR = '[data-sheet] > * > *';

function dismissFromBackdrop({ target }: PointerEvent): void {
  if (target instanceof Element && target.matches(BACKDROP_SELECTOR)) navigateBack();
}

function isFormSheet(route: { name: string } | undefined): boolean {
  return getScreenOptions(route?.name ?? '').presentation === 'formSheet';
}

/** Returns the innermost focused screen if `records` added it. */
function findAddedScreen(records: MutationRecord[]): Element | undefined {
  const screen = Array.from(document.querySelectorAll(PUSHED_SCREEN_SELECTOR)).at(-1);
  const addedNodes = records.flatMap((record) => Array.from(record.addedNodes));
  return screen && addedNodes.some((node) => node.contains(screen)) ? screen : undefined;
}

/** Sets `data-sheet`, before the first paint, on each screen that a device presents as a form sheet. */
export function FormSheets(): null {
  const navigationRef = useNavigationContainerRef();

  useLayoutEffect(() => {
    const observer = new MutationObserver((records) => {
      const screen = findAddedScreen(records);
      if (screen && isFormSheet(navigationRef.getCurrentRoute()))
        screen.setAttribute('data-sheet', '');
    });
    observer.observe(document.body, { childList: true, subtree: true });
    document.addEventListener('pointerdown', dismissFromBackdrop);
    return () => {
      observer.disconnect();
      document.removeEventListener('pointerdown', dismissFromBackdrop);
    };
  }, [navigationRef]);

  return null;
}
