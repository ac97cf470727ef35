import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { wouldFetch } from '@/domain/map/ground-words';
import { useSheet, type PeakListing, type SheetTab } from '@/hooks/discover/use-sheet';
import { useMapSession } from '@/store/map-session';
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
const BY_PRIORITY: SheetTab[] = ['peaks', 'places', 'trails'];
const EVERY_PEAK: PeakListing = { order: 'nearest', unclimbedOnly: false };

/** It stays mounted under a card, and so keeps its height and its place in the list. */
export function NearbySheet(props: OverMapProps & { isHidden: boolean }): ReactNode {
  const { layout, locate, onCover, isHidden } = props;
  const sheet = useRef<SheetHandle>(null);
  const text = useMapSession((session) => session.nameText);
  const [choice, setChoice] = useState<{ tab: SheetTab; text: string }>({ tab: 'peaks', text });
  const [listing, setListing] = useState(EVERY_PEAK);
  const [showsFilters, setShowsFilters] = useState(false);
  const content = useSheet(listing);
  const { frame, ground, tabs, isByName, error } = content;

  const slide = useMapSession((session) => session.listSlide);
  useEffect(() => sheet.current?.snapToIndex(STOPS[slide.to]), [slide]);

  const hasRows = (tab: SheetTab): boolean => tabs[tab].rows.length > 0;
  const offered: SheetTab[] = hasRows('places')
    ? ['peaks', 'trails', 'places']
    : ['peaks', 'trails'];
  const chosen = offered.includes(choice.tab) ? choice.tab : 'peaks';
  // A newly typed name shows a tab that has matches. Trails are named after the rest, so come last.
  const tab = isByName && choice.text !== text ? (BY_PRIORITY.find(hasRows) ?? chosen) : chosen;
  // A count is a claim about the ground, which takes a search and a read to make.
  const isKnown = isByName || (ground !== null && ground.searched.extent !== 'none');
  const titleOf = (each: SheetTab): string => {
    const { rows, hasMore, isRead } = tabs[each];
    const isListed = isByName || each === 'peaks' || frame.trails !== null;
    const hasCount = hasRows(each) || (isRead && isKnown && isListed && !error);
    return hasCount ? `${TITLES[each]} (${rows.length}${hasMore ? '+' : ''})` : TITLES[each];
  };

  const head = (
    <>
      {!isHidden && <Notices box={frame.box} />}
      <View className="px-3 pb-1">
        {!isByName && <StatusLine content={content} />}
        {(isKnown || content.hasPeaks || offered.some(hasRows)) && (
          <View className="flex-row items-center gap-1">
            <View className="flex-1">
              <Segments
                name="What to list"
                options={offered.map((each) => [each, titleOf(each)])}
                value={tab}
                onChange={(next) => {
                  setChoice({ tab: next, text });
                  sheet.current?.openUp();
                }}
              />
            </View>
            {!isByName && (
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
        head={head}
        above={!isHidden && controls}
        onCover={isHidden ? undefined : onCover}
      >
        {(outOfSight) => (
          <NearbyRows
            content={content}
            tab={tab}
            listing={listing}
            subject={JSON.stringify([tab, text, listing, showsFilters, !isByName && frame.box])}
            header={
              <ListHeader content={content} tab={tab} listing={listing}>
                {showsFilters && !isByName && (
                  <ListFilters content={content} tab={tab} listing={listing} onList={setListing} />
                )}
              </ListHeader>
            }
            outOfSight={outOfSight}
          />
        )}
      </Sheet>
    </View>
  );
}
