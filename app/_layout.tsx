export { RootLayout as default } from '@/bootstrap/RootLayout';
export { RenderErrorScreen as ErrorBoundary } from '@/screens/RenderErrorScreen';

/** Puts Lists under a screen that a link opens, so that Back leads there. */
export const unstable_settings = { anchor: 'index' };
