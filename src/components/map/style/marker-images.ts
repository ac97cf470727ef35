import type { SignName } from '@/theme/signs';
import type { Scheme } from '@/theme/tokens';

/** The files are named `…@3x.png`. An iOS release build reads the scale there, and ignores one passed to it. */
export const markerImages: Record<`${Scheme}-${SignName}`, number> = {
  'light-other': require('../../../../assets/markers/light-other.png') as number,
  'light-favourite': require('../../../../assets/markers/light-favourite.png') as number,
  'light-climbed': require('../../../../assets/markers/light-climbed.png') as number,
  'light-both': require('../../../../assets/markers/light-both.png') as number,
  'light-hut': require('../../../../assets/markers/light-hut.png') as number,
  'light-pass': require('../../../../assets/markers/light-pass.png') as number,
  'light-parking': require('../../../../assets/markers/light-parking.png') as number,
  'light-trailhead': require('../../../../assets/markers/light-trailhead.png') as number,
  'light-shelter': require('../../../../assets/markers/light-shelter.png') as number,
  'light-spring': require('../../../../assets/markers/light-spring.png') as number,
  'light-water': require('../../../../assets/markers/light-water.png') as number,
  'light-plate': require('../../../../assets/markers/light-plate.png') as number,
  'light-blank': require('../../../../assets/markers/light-blank.png') as number,
  'light-heading': require('../../../../assets/markers/light-heading.png') as number,
  'dark-other': require('../../../../assets/markers/dark-other.png') as number,
  'dark-favourite': require('../../../../assets/markers/dark-favourite.png') as number,
  'dark-climbed': require('../../../../assets/markers/dark-climbed.png') as number,
  'dark-both': require('../../../../assets/markers/dark-both.png') as number,
  'dark-hut': require('../../../../assets/markers/dark-hut.png') as number,
  'dark-pass': require('../../../../assets/markers/dark-pass.png') as number,
  'dark-parking': require('../../../../assets/markers/dark-parking.png') as number,
  'dark-trailhead': require('../../../../assets/markers/dark-trailhead.png') as number,
  'dark-shelter': require('../../../../assets/markers/dark-shelter.png') as number,
  'dark-spring': require('../../../../assets/markers/dark-spring.png') as number,
  'dark-water': require('../../../../assets/markers/dark-water.png') as number,
  'dark-plate': require('../../../../assets/markers/dark-plate.png') as number,
  'dark-blank': require('../../../../assets/markers/dark-blank.png') as number,
  'dark-heading': require('../../../../assets/markers/dark-heading.png') as number,
};
