export { PreferencesTab as default } from '@/components/settings/PreferencesTab';
export { ScreenFault as ErrorBoundary } from '@/components/shell/DeadEnds';
