export { SummitsTab as default } from '@/components/summits/SummitsTab';
export { ScreenFault as ErrorBoundary } from '@/components/shell/RouteFallbacks';
