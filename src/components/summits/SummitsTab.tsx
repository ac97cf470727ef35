import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { Peak } from '@/domain/peaks/peaks';
import { listSummits, USUAL_DIRECTION, type SummitFilter } from '@/domain/journal/summit-list';
import { useSavedSummits } from '@/hooks/journal/use-summits';
import { changeSettings, useSettings } from '@/store/settings';
import { OpenMapButton } from '../shell/OpenMapButton';
import { Button, Touchable } from '../ui/Button';
import { Chips } from '../ui/Choices';
import { NameFilter } from '../ui/Field';
import { EmptyMessage } from '../ui/EmptyMessage';
import { Icon } from '../ui/Icon';
import { Loaded } from '../ui/Loaded';
import { Page, Scroll, SCROLLING } from '../ui/Page';
import { StyledText } from '../ui/StyledText';
import { PeakEntry } from './PeakEntry';

const openSummit = (peak: Peak): void => router.navigate(`/summit/${peak.key}`);

const openEditor = (): void => router.navigate('/edit-summit');
const ADD_MANUALLY = { label: 'Add summit manually', icon: 'plus' } as const;

function SavedList({ summits }: { summits: Peak[] }): ReactNode {
  const listSort = useSettings((settings) => settings.listSort);
  const sortDir = useSettings((settings) => settings.sortDir);
  const [filter, setFilter] = useState<SummitFilter>('all');
  const [search, setSearch] = useState('');
  const listed = useMemo(
    () => listSummits(summits, { filter, search, listSort, sortDir }),
    [summits, filter, search, listSort, sortDir],
  );
  // A filter or a search would hide the new summit.
  function addManually(): void {
    setFilter('all');
    setSearch('');
    openEditor();
  }
  const controls = (
    <View className="gap-1">
      <NameFilter name="Search summits" value={search} onChange={setSearch} />
      <Chips
        name="Show"
        options={[
          ['all', 'All'],
          ['favourites', 'Favourites'],
          ['climbed', 'Climbed'],
        ]}
        value={filter}
        onChange={setFilter}
      />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Touchable
          name={sortDir === 'asc' ? 'Ascending' : 'Descending'}
          accessibilityHint="Reverses the order"
          className="flex-row items-center gap-0.5"
          onPress={() => changeSettings({ sortDir: sortDir === 'asc' ? 'desc' : 'asc' })}
        >
          <StyledText as="label" tone="action">
            Sort
          </StyledText>
          <Icon name={sortDir === 'asc' ? 'arrow-up' : 'arrow-down'} tone="action" size={18} />
        </Touchable>
        <Chips
          name="Sort by"
          options={[
            ['height', 'Height'],
            ['name', 'Name'],
            ['count', 'Ascent count'],
          ]}
          value={listSort}
          onChange={(next) =>
            next !== listSort && changeSettings({ listSort: next, sortDir: USUAL_DIRECTION[next] })
          }
        />
      </View>
    </View>
  );
  return (
    <>
      <FlatList
        {...SCROLLING}
        testID="saved-summits"
        data={listed}
        renderItem={({ item }) => <PeakEntry peak={item} onPress={openSummit} />}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8, gap: 8 }}
        ListHeaderComponent={controls}
        ListEmptyComponent={
          <EmptyMessage title="No summits match" detail="Try another filter or name." />
        }
      />
      <View className="px-4 py-2">
        <Button {...ADD_MANUALLY} onPress={addManually} />
      </View>
    </>
  );
}

export function SummitsTab(): ReactNode {
  return (
    <Page kind="tab" title="Summits">
      <Loaded query={useSavedSummits()} shape="page">
        {(summits) =>
          summits.length > 0 ? (
            <SavedList summits={summits} />
          ) : (
            <Scroll>
              <EmptyMessage title="No summits yet – find one on the map">
                <OpenMapButton />
                <Button {...ADD_MANUALLY} onPress={openEditor} />
              </EmptyMessage>
            </Scroll>
          )
        }
      </Loaded>
    </Page>
  );
}
