import * as Location from 'expo-location';

/** Reports degrees from true north, or null when the compass cannot be trusted. Resolves to a function that stops it. */
export async function watchCompass(report: (heading: number | null) => void): Promise<() => void> {
  // Accuracy 0 is over 50° off, and −1 stands for no true north. Either would name the wrong peak.
  const watch = await Location.watchHeadingAsync(({ trueHeading, accuracy }) =>
    report(accuracy > 0 && trueHeading !== -1 ? (trueHeading + 360) % 360 : null),
  );
  return () => watch.remove();
}
