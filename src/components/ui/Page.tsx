import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AboveKeyboard } from './AboveKeyboard';
import { Button, IconButton } from './Button';
import { ScrollContent } from './Reveal';
import { StyledText } from './StyledText';

/** A link may have opened the screen with nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export const SCROLLING = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
} as const;

interface PageProps {
  title: string;
  kind: 'tab' | 'detail' | 'form';
  action?: ReactNode;
  children: ReactNode;
}

export function Page({ title, kind, action, children }: PageProps): ReactNode {
  return (
    <View className="flex-1 bg-ground">
      <AboveKeyboard>
        <SafeAreaView style={{ flex: 1 }} edges={kind === 'tab' ? ['top'] : ['top', 'bottom']}>
          <View
            className={`min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-2 py-2 pr-4 ${kind === 'tab' ? 'pl-4' : 'pl-2'}`}
          >
            {kind === 'detail' && <IconButton name="Back" icon="arrow-left" onPress={goBack} />}
            {kind === 'form' && <Button label="Cancel" kind="plain" onPress={goBack} />}
            <StyledText
              as={kind === 'tab' ? 'title' : 'heading'}
              className={kind === 'form' ? '' : 'grow'}
            >
              {title}
            </StyledText>
            {action}
          </View>
          {children}
        </SafeAreaView>
      </AboveKeyboard>
    </View>
  );
}

export function Scroll({ children }: { children: ReactNode }): ReactNode {
  const scroll = useRef<ScrollView>(null);
  return (
    <ScrollView ref={scroll} {...SCROLLING}>
      <ScrollContent of={scroll} className="gap-4 px-4 pb-6">
        {children}
      </ScrollContent>
    </ScrollView>
  );
}
