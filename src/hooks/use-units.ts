import type { Units } from '@/domain/units';
import { useSettings } from '@/store/settings';

export const useUnits = (): Units => useSettings((settings) => settings.units);
