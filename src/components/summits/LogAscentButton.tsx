import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Peak } from '@/domain/peaks/peaks';
import { Button } from '../ui/Button';

export const LogAscentButton = ({ peak }: { peak: Peak }): ReactNode => (
  <Button
    label="Log ascent"
    kind="primary"
    icon="flag"
    className="grow"
    onPress={() => router.navigate(`/log-ascent?summit=${peak.key}`)}
  />
);
