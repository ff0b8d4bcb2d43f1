export { ErrorScreen as ErrorBoundary } from '@/screens/shell/ErrorScreen';
export { RootLayout as default } from '@/screens/shell/RootLayout';
