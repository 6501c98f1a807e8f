export { redirectSystemPath } from '../features/shell/redirect-system-path.ts';
