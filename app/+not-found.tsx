export { UnknownLink as default } from '@/components/shell/RouteFallbacks';
