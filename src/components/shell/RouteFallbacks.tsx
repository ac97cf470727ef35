import { router, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../ui/Button';
import { EmptyMessage } from '../ui/EmptyMessage';
import { Page, Scroll } from '../ui/Page';
import { Themed } from './Themed';

const toMap = <Button label="Open the map" onPress={() => router.dismissTo('/')} />;

/** Each route's error boundary. It brings its own colours, as the root's may be what failed. */
export function ScreenFault({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Themed>
      <Page kind="tab" title="Something went wrong">
        <Scroll>
          <EmptyMessage
            title="This screen could not be shown"
            detail={`Your journal is safe. ${error.message}`}
          >
            <Button label="Try again" kind="primary" onPress={retry} />
            {toMap}
          </EmptyMessage>
        </Scroll>
      </Page>
    </Themed>
  );
}

export function UnknownLink(): ReactNode {
  return (
    <Page kind="detail" title="Off the map">
      <EmptyMessage title="That link leads nowhere in this app">{toMap}</EmptyMessage>
    </Page>
  );
}
