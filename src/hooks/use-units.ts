import type { Units } from '@/domain/quantities/units';
import { useSettings } from '@/store/settings';

export const useUnits = (): Units => useSettings((settings) => settings.units);
