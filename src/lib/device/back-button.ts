import { BackHandler } from 'react-native';

/** Takes over Android's back button. Returns a function that gives it back. */
export function catchBackButton(onBack: () => void): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => listener.remove();
}

/** On a phone every way back passes through the navigator, which a form can stop. */
export const catchHistoryBack: (onBack: () => void) => () => void = () => () => undefined;
