import '@/theme/global.css';

export { AppRoot as default } from '@/components/shell/AppRoot';
export { ScreenFault as ErrorBoundary } from '@/components/shell/RouteFallbacks';

// A link to any screen has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
