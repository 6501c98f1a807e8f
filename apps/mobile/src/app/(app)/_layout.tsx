export { AppStack as default } from '../../features/shell/app-stack.tsx';

/** Keeps the tabs beneath a route that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };
