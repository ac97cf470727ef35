const FIRST =
  'Fable Riddle Daydream Moonshine Fiction Mirage Whimsy Legend Pretend Figment Folly Rumour Fancy'.split(
    ' ',
  );

const ENDINGS = {
  peak: [
    ' Peak',
    ' Horn',
    ' Crag',
    ' Dome',
    ' Pike',
    ' Spire',
    ' Knoll',
    ' Tor',
    ' Fell',
    ' Ridge',
    ' Tooth',
    ' Head',
  ],
  village: ['ford', ' Bridge', 'dale'],
  pass: [' Pass', ' Saddle', ' Gap'],
  lake: [' Tarn', ' Water'],
  hut: [' Hut', ' Refuge'],
  shelter: [' Shelter', ' Bothy'],
  spring: [' Spring', ' Well'],
  locality: [' Meadow', ' Hollow'],
};

/** No number of endings shares a factor with the 13 first words, so names are slow to repeat. */
export const nameOf = (kind: keyof typeof ENDINGS, index: number): string =>
  `${FIRST[index % FIRST.length]}${ENDINGS[kind][index % ENDINGS[kind].length]}`;
