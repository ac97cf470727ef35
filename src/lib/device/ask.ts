import { Alert } from 'react-native';
import type { Question } from './question';

export const ask = ({ title, message, confirm, cancel, destructive }: Question): Promise<boolean> =>
  new Promise((answer) => {
    const decline = (): void => answer(false);
    const style = destructive ? 'destructive' : 'default';
    Alert.alert(
      title,
      message,
      [
        { text: cancel ?? (confirm ? 'Cancel' : 'OK'), style: 'cancel', onPress: decline },
        ...(confirm ? [{ text: confirm, style, onPress: () => answer(true) } as const] : []),
      ],
      { cancelable: true, onDismiss: decline },
    );
  });
