export { ErrorScreen as ErrorBoundary } from '../features/shell/error-screen.tsx';
export { RootLayout as default } from '../features/shell/root-layout.tsx';
