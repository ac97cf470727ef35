export { SummitPage as default } from '@/components/summits/SummitPage';
export { ScreenFault as ErrorBoundary } from '@/components/shell/RouteFallbacks';
