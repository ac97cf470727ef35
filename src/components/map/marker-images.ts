import type { PeakState } from '@/domain/peaks';
import type { Scheme } from '@/theme/tokens';

/** The images are drawn at three pixels to the point. */
export const MARKER_SCALE = 3;

export const markerImages: Record<`${Scheme}-${PeakState}`, number> = {
  'light-other': require('../../../assets/markers/light-other.png'),
  'light-favourite': require('../../../assets/markers/light-favourite.png'),
  'light-climbed': require('../../../assets/markers/light-climbed.png'),
  'light-both': require('../../../assets/markers/light-both.png'),
  'dark-other': require('../../../assets/markers/dark-other.png'),
  'dark-favourite': require('../../../assets/markers/dark-favourite.png'),
  'dark-climbed': require('../../../assets/markers/dark-climbed.png'),
  'dark-both': require('../../../assets/markers/dark-both.png'),
};
