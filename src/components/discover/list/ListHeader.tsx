import type { ReactNode } from 'react';
import { View } from 'react-native';
import { nameOfOrigin } from '@/domain/map/origin';
import { StyledText } from '../../ui/StyledText';
import { UnknownDifficulty } from '../walks/WalkFilters';
import type { ListProps } from './NoRows';

export function ListHeader({
  content,
  tab,
  children,
}: ListProps & { children: ReactNode }): ReactNode {
  const { frame, byName, tabs, now } = content;
  const { rows, isFiltered, unknown = 0 } = tabs[tab];
  const remark = byName
    ? byName.allowsTypo && 'Similar names'
    : isFiltered
      ? 'Filtered'
      : tab === 'peaks' && content.isByHeight && 'Highest in view';
  return (
    <View>
      {children}
      {isFiltered && (
        <UnknownDifficulty count={unknown} noun={tab === 'peaks' ? 'peak' : 'trail'} />
      )}
      {rows.length > 0 && (
        <View className="flex-row flex-wrap justify-between gap-x-2 px-1 pb-1">
          <StyledText as="caption" tone="muted">
            Distances from {nameOfOrigin(frame.origin, now)}
          </StyledText>
          <StyledText as="caption" tone="accent">
            {remark}
          </StyledText>
        </View>
      )}
    </View>
  );
}
