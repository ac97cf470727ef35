import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { fastestOf } from '@/domain/journal/comparison';
import type { Peak } from '@/domain/peaks/peaks';
import { useAscentsOf } from '@/hooks/journal/use-ascents';
import { useDeleteSummit, usePeak } from '@/hooks/journal/use-summits';
import { LogAscentButton } from './LogAscentButton';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { goBack, Page } from '../ui/Page';
import { Panel } from '../ui/Panel';
import { StyledText } from '../ui/StyledText';
import { ComparisonHead, ComparisonLine } from './Comparison';
import { PeakHeading } from './PeakHeading';
import { SummitPlace } from './SummitPlace';

function SummitAndAscents({ peak }: { peak: Peak }): ReactNode {
  const ascents = useAscentsOf(peak);
  const fastest = useMemo(() => fastestOf(ascents.data ?? []), [ascents.data]);
  const remove = useDeleteSummit(peak, goBack);
  return (
    <FlatList
      data={ascents.data}
      renderItem={({ item }) => <ComparisonLine ascent={item} isFastest={fastest.has(item)} />}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24, gap: 8 }}
      ListHeaderComponent={
        <View className="gap-4">
          <Panel seed={peak.key}>
            <PeakHeading peak={peak} />
            <LogAscentButton peak={peak} />
          </Panel>
          <SummitPlace peak={peak} />
          <View className="gap-1">
            <StyledText as="heading">Ascents</StyledText>
            {peak.ascentCount > 0 && <ComparisonHead />}
          </View>
        </View>
      }
      ListEmptyComponent={
        <Loaded query={ascents} shape="rows">
          {() => <StyledText tone="muted">None yet. Log one when you have been up.</StyledText>}
        </Loaded>
      }
      ListFooterComponent={
        <View className="flex-row flex-wrap gap-2 pt-4">
          {peak.osmId === null && (
            <Button
              label="Edit summit"
              icon="edit-2"
              className="grow"
              onPress={() => router.navigate(`/edit-summit?summit=${peak.key}`)}
            />
          )}
          {(peak.osmId === null || peak.ascentCount > 0) && (
            <Button
              label="Delete summit"
              kind="danger"
              icon="trash-2"
              className="grow"
              onPress={() => remove.run()}
            />
          )}
        </View>
      }
    />
  );
}

export function SummitPage(): ReactNode {
  const { key } = useLocalSearchParams<{ key: string }>();
  return (
    <Page kind="detail" title="Summit">
      <Loaded query={usePeak(key)} shape="page">
        {(peak) => <SummitAndAscents peak={peak} />}
      </Loaded>
    </Page>
  );
}
