export { StatisticsTab as default } from '@/components/statistics/StatisticsTab';
export { ScreenFault as ErrorBoundary } from '@/components/shell/RouteFallbacks';
