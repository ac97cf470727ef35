export { SummitEditor as default } from '@/components/summits/SummitEditor';
export { ScreenFault as ErrorBoundary } from '@/components/shell/RouteFallbacks';
