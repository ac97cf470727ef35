export { WorkoutPage as default } from '@/components/workouts/WorkoutPage';
export { ScreenFault as ErrorBoundary } from '@/components/shell/RouteFallbacks';
