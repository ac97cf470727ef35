import type { ReactNode } from 'react';
import { View } from 'react-native';
import { nameOfOrigin } from '@/domain/map/origin';
import { SaveForOffline } from '../../offline/SaveForOffline';
import { StyledText } from '../../ui/StyledText';
import { UnknownDifficulty } from '../walks/WalkFilters';
import type { ListProps } from './NoRows';

export function ListHeader({
  content,
  tab,
  children,
}: ListProps & { children: ReactNode }): ReactNode {
  const { frame, isByName, tabs, now } = content;
  return (
    <View>
      {!isByName && <SaveForOffline box={frame.isTooWide ? null : frame.box} />}
      {children}
      {tabs[tab].isFiltered && (
        <UnknownDifficulty
          count={tabs[tab].unknown ?? 0}
          noun={tab === 'peaks' ? 'peak' : 'trail'}
        />
      )}
      {tabs[tab].rows.length > 0 && (
        <View className="flex-row flex-wrap justify-between gap-x-2 px-1 pb-1">
          <StyledText as="caption" tone="muted">
            Distances from {nameOfOrigin(frame.origin, now)}
          </StyledText>
          {tabs[tab].isFiltered && (
            <StyledText as="caption" tone="action">
              Filtered
            </StyledText>
          )}
        </View>
      )}
    </View>
  );
}
