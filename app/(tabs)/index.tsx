export { Discover as default } from '@/components/discover/Discover';
export { ScreenFault as ErrorBoundary } from '@/components/shell/RouteFallbacks';
