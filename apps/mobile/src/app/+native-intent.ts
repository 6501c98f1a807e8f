export { redirectSystemPath } from '../features/import/redirect-system-path.ts';
