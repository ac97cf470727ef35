export { AscentEditor as default } from '@/components/ascents/AscentEditor';
export { ScreenFault as ErrorBoundary } from '@/components/shell/RouteFallbacks';
