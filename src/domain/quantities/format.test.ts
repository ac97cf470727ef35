import * as format from './format';

test.each([
  [format.formatHeight(2944.8, 'metric'), '2,945 m'],
  [format.formatHeight(1100, 'imperial'), '3,609 ft'],
  [format.formatHeight(-0.2, 'metric'), '0 m'],
  [format.formatHeight(null, 'metric'), '–'],
  [format.formatDistance(12_000, 'metric'), '12 km'],
  [format.formatDistance(12_000, 'imperial'), '7.46 mi'],
  [format.formatNumber(1_234_567.891, 3), '1,234,567.891'],
  [format.formatSpan(999.6, 'metric'), '1 km'],
  [format.formatTrailLength(500, 'imperial'), '1,640 ft'],
  [format.formatSpan(250, 'imperial'), '820 ft'],
  [format.formatAveragePace(24, 'metric'), '24 min/km'],
  [format.formatAveragePace(18, 'imperial'), '29 min/mi'],
  [format.formatAveragePace(null, 'metric'), '–'],
  [format.formatHoursAndMinutes(65), '1:05 h'],
  [format.formatCompass(350) + format.formatHeading(359.7), 'N0°'],
  [
    format.formatAge(new Date(2025, 2, 29, 23).getTime(), new Date(2025, 2, 31, 1).getTime()),
    '2 days ago',
  ],
])('%s', (shown, wanted) => expect(shown).toBe(wanted));
