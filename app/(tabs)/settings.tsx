export { SettingsTab as default } from '@/components/settings/SettingsTab';
export { ScreenFault as ErrorBoundary } from '@/components/shell/RouteFallbacks';
