export { ErrorScreen as ErrorBoundary } from '../features/root/ErrorScreen';
export { RootLayout as default } from '../features/root/RootLayout';

// Puts Home below a deep-linked screen in the stack.
export const unstable_settings: { anchor: string } = { anchor: 'index' };
