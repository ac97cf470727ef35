import type { ReactNode } from 'react';
import { formatBytes } from '@/domain/quantities/format';
import { useClearCache, useStorageUsed } from '@/hooks/app/use-storage';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { Panel } from '../ui/Panel';
import { Readings } from '../ui/Readings';
import { StyledText } from '../ui/StyledText';

export function StoragePanel(): ReactNode {
  const clear = useClearCache();
  return (
    <Panel>
      <StyledText as="heading">Storage used</StyledText>
      <Loaded query={useStorageUsed()}>
        {({ journal, photos, cache, offlineMaps }) => (
          <Readings
            of={[
              ['Total', formatBytes(journal + photos + cache + offlineMaps)],
              ['Journal', formatBytes(journal)],
              ['Photos', formatBytes(photos)],
              ['Searched areas', formatBytes(cache)],
              ['Offline maps', formatBytes(offlineMaps)],
            ]}
          />
        )}
      </Loaded>
      <Button label="Clear searched areas" disabled={clear.isRunning} onPress={() => clear.run()} />
    </Panel>
  );
}
