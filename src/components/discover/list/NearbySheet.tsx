import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { wouldFetch } from '@/domain/map/ground-words';
import type { SheetTab } from '@/domain/map/rows';
import { FIRST_LISTING, useSheet } from '@/hooks/discover/use-sheet';
import { useMapSession } from '@/store/map-session';
import { SavedAreaStatus } from '../../offline/SavedAreaStatus';
import { Segments } from '../../ui/Choices';
import { AreaSearchButton } from '../controls/AreaSearchButton';
import { MapControls } from '../controls/MapControls';
import { Notices } from '../sheet/Notices';
import { Sheet, STOPS, type OverMapProps, type SheetHandle } from '../sheet/Sheet';
import { StatusLine } from './StatusLine';
import { FilterButton, ListFilters } from './ListFilters';
import { ListHeader } from './ListHeader';
import { NearbyRows } from './NearbyRows';

const TITLES: Record<SheetTab, string> = { peaks: 'Peaks', trails: 'Trails', places: 'Places' };
const TABS = Object.keys(TITLES) as SheetTab[];

/** It stays mounted under a card, and so keeps its height and its place in the list. */
export function NearbySheet(props: OverMapProps & { isHidden: boolean }): ReactNode {
  const { layout, locate, onCover, isHidden } = props;
  const sheet = useRef<SheetHandle>(null);
  const text = useMapSession((session) => session.nameText);
  const [choice, setChoice] = useState<{ tab: SheetTab; text: string }>({ tab: 'peaks', text });
  const [listing, setListing] = useState(FIRST_LISTING);
  const [showsFilters, setShowsFilters] = useState(false);
  const content = useSheet(listing);
  const { frame, ground, tabs, byName, error } = content;

  const slide = useMapSession((session) => session.listSlide);
  useEffect(() => sheet.current?.snapToIndex(STOPS[slide.to]), [slide]);

  const hasRows = (tab: SheetTab): boolean => tabs[tab].rows.length > 0;
  // A newly typed name shows the tab of its best match.
  const tab = (choice.text !== text && byName?.best) || choice.tab;
  // A count of none is a claim about the area, which takes a search and a read to make.
  const isKnown = (each: SheetTab): boolean => {
    const coverage = each === 'places' ? ground?.closelySearched : ground?.searched;
    return !!byName || (!!coverage && coverage.extent !== 'none' && !content.isOverview);
  };
  const titleOf = (each: SheetTab): string => {
    const { rows, hasMore, isRead } = tabs[each];
    const hasCount = hasRows(each) || (isRead && isKnown(each) && !error);
    return hasCount ? `${TITLES[each]} (${rows.length}${hasMore ? '+' : ''})` : TITLES[each];
  };
  // Neither a step nor a turn of the user makes it another list.
  const listedFrom = !byName && !frame.origin.fix && frame.anchor;
  const list = { content, tab, listing, onList: setListing };

  const head = (
    <>
      {!byName && <SavedAreaStatus />}
      {!isHidden && <Notices box={frame.box} />}
      <View className="px-3 pb-1">
        {(isKnown('peaks') || content.hasPeaks || TABS.some(hasRows)) && (
          <View className="flex-row items-center gap-1">
            <View className="flex-1">
              <Segments
                name="What to list"
                options={TABS.map((each) => [each, titleOf(each)])}
                value={tab}
                onChange={(next) => {
                  setChoice({ tab: next, text });
                  sheet.current?.openUp();
                }}
              />
            </View>
            {!byName && (
              <FilterButton
                isOn={tabs[tab].isFiltered === true}
                isOpen={showsFilters}
                onPress={() => {
                  setShowsFilters(!showsFilters);
                  sheet.current?.openUp();
                }}
              />
            )}
          </View>
        )}
      </View>
    </>
  );

  const controls = (
    <MapControls locate={locate}>
      <AreaSearchButton
        frame={ground || error ? frame : null}
        isUpToDate={!!ground && !wouldFetch(ground)}
      />
    </MapControls>
  );

  return (
    <View
      aria-hidden={isHidden}
      pointerEvents={isHidden ? 'none' : 'box-none'}
      className={`absolute inset-0 ${isHidden ? 'opacity-0 web:invisible' : 'opacity-100'}`}
    >
      <Sheet
        ref={sheet}
        name="list"
        layout={layout}
        opensAt={STOPS.peek}
        status={!byName && <StatusLine content={content} />}
        head={head}
        above={!isHidden && controls}
        onCover={isHidden ? undefined : onCover}
      >
        {(outOfSight) => (
          <NearbyRows
            {...list}
            subject={JSON.stringify([
              tab,
              text,
              { ...listing, pages: 0 },
              showsFilters,
              listedFrom,
            ])}
            header={
              <ListHeader {...list}>
                {showsFilters && !byName && <ListFilters {...list} />}
              </ListHeader>
            }
            outOfSight={outOfSight}
          />
        )}
      </Sheet>
    </View>
  );
}
