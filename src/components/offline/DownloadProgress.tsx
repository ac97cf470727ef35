import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRestSeconds } from '@/hooks/discover/area-search';
import { useDownloads } from '@/hooks/offline/download';
import type { Progress } from '@/lib/offline-maps/download';
import { ProgressBar } from '../ui/ProgressBar';
import { StyledText } from '../ui/StyledText';

function describe(progress: Progress | null, restSeconds: number): string {
  if (!progress) return 'Starting…';
  if (progress.part === 'map') return `Terrain and base map, ${Math.floor(100 * progress.share)} %`;
  if (restSeconds > 0) return `Letting the map server rest, ${restSeconds} s`;
  return `Peaks and paths, piece ${progress.done + 1} of ${progress.total}`;
}

export function DownloadProgress(): ReactNode {
  const progress = useDownloads((state) => state.progress);
  const share = progress?.part === 'paths' ? progress.done / progress.total : progress?.share;
  return (
    <View className="gap-1">
      <StyledText as="small" numberOfLines={1}>
        {describe(progress, useRestSeconds())}
      </StyledText>
      <ProgressBar name="Saving for offline" share={share || null} />
    </View>
  );
}
