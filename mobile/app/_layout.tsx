export { CrashScreen as ErrorBoundary } from '../screens/shell/FailureScreens';
export { RootLayout as default } from '../screens/shell/RootLayout';
