/** expo-location has no compass in a browser. */
export async function watchCompass(report: (heading: number | null) => void): Promise<() => void> {
  const take = ({ alpha }: DeviceOrientationEvent): void =>
    report(alpha === null ? null : (360 - alpha) % 360);
  window.addEventListener('deviceorientationabsolute', take);
  return () => window.removeEventListener('deviceorientationabsolute', take);
}
