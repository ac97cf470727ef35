import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';

/** The way on from a tab that is still empty. */
export const OpenMapButton = (): ReactNode => (
  <Button label="Open the map" kind="primary" icon="map" onPress={() => router.navigate('/')} />
);
