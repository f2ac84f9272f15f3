export { RootLayout as default } from '../src/features/shell/root-layout.tsx';
export { CrashScreen as ErrorBoundary } from '../src/features/shell/crash-screen.tsx';
