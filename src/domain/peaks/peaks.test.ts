import { peak } from '@test/records';
import { peakFeatures } from '../map/features';

test('labels rank saved over named over higher, then by id, in the chosen unit', () => {
  const peaks = [
    peak({ osmId: '6', name: 'Unnamed peak', elevationM: 4000 }),
    peak({ osmId: '5', elevationM: null }),
    peak({ osmId: '4', elevationM: 1100 }),
    peak({ osmId: '3', elevationM: 1100 }),
    peak({ osmId: '2', elevationM: 10, summitId: 's', ascentCount: 1, isFavourite: true }),
  ];
  expect(
    peakFeatures(peaks, 'imperial').features.map(({ properties: p }) => [
      p.key,
      p.state,
      p.name + p.height,
    ]),
  ).toEqual([
    ['peak-2', 'both', 'Mittelhorn\n33 ft'],
    ['peak-3', 'other', 'Mittelhorn\n3,609 ft'],
    ['peak-4', 'other', 'Mittelhorn\n3,609 ft'],
    ['peak-5', 'other', 'Mittelhorn'],
    ['peak-6', 'other', '13,123 ft'],
  ]);
});
