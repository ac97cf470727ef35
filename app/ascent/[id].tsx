export { AscentPage as default } from '@/components/ascents/AscentPage';
export { ScreenFault as ErrorBoundary } from '@/components/shell/RouteFallbacks';
