import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

/** An edge-to-edge Android window is not resized for the keyboard. */
export const AboveKeyboard = ({ children }: { children: ReactNode }): ReactNode => (
  <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
    {children}
  </KeyboardAvoidingView>
);
