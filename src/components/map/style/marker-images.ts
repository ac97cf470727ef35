import type { PeakState } from '@/domain/peaks/peaks';
import type { Scheme } from '@/theme/tokens';

/** The images are drawn at three pixels to the point. */
export const MARKER_SCALE = 3;

export const markerImages: Record<`${Scheme}-${PeakState}`, number> = {
  'light-other': require('../../../../assets/markers/light-other.png') as number,
  'light-favourite': require('../../../../assets/markers/light-favourite.png') as number,
  'light-climbed': require('../../../../assets/markers/light-climbed.png') as number,
  'light-both': require('../../../../assets/markers/light-both.png') as number,
  'dark-other': require('../../../../assets/markers/dark-other.png') as number,
  'dark-favourite': require('../../../../assets/markers/dark-favourite.png') as number,
  'dark-climbed': require('../../../../assets/markers/dark-climbed.png') as number,
  'dark-both': require('../../../../assets/markers/dark-both.png') as number,
};
