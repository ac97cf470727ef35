import { useState, type ReactNode } from 'react';
import { dayOf } from '@/domain/quantities/day';
import {
  formatDistance,
  formatHoursAndMinutes,
  formatHeight,
  formatNumber,
} from '@/domain/quantities/format';
import {
  byMonth,
  cumulativeGain,
  totalsOf,
  yearsOf,
  type YearChoice,
} from '@/domain/journal/statistics';
import { heightUnit } from '@/domain/quantities/units';
import { useSums, type JournalSums } from '@/hooks/journal/use-statistics';
import { useNow } from '@/hooks/use-clock';
import { useUnits } from '@/hooks/use-units';
import { OpenMapButton } from '../shell/OpenMapButton';
import { Chips } from '../ui/Choices';
import { EmptyMessage } from '../ui/EmptyMessage';
import { Loaded } from '../ui/Loaded';
import { Page, Scroll } from '../ui/Page';
import { Panel } from '../ui/Panel';
import { Readings } from '../ui/Readings';
import { StyledText } from '../ui/StyledText';
import { MonthBars, YearLines } from './charts';

function YearInFigures({ sums, year }: { sums: JournalSums; year: YearChoice }): ReactNode {
  const units = useUnits();
  const today = dayOf(useNow());
  const { months, summitsClimbed, highest } = sums;
  const totals = totalsOf(months, year);
  const { perMetre, symbol } = heightUnit[units];
  const inUnits = (metres: number[]): number[] => metres.map((value) => value * perMetre);
  const chosenFirst = yearsOf(months).sort((a, b) => Number(b === year) - Number(a === year));
  return (
    <>
      <Panel seed={String(year)}>
        <Readings
          of={[
            ['Summits climbed', formatNumber(summitsClimbed)],
            ['Ascents', formatNumber(totals.ascents)],
            ['Distance', formatDistance(totals.distanceM, units, 1)],
            ['Elevation gain', formatHeight(totals.gainM, units)],
            ['Time', formatHoursAndMinutes(totals.durationMin)],
            ['Highest summit', formatHeight(highest?.elevationM ?? null, units), highest?.name],
          ]}
        />
      </Panel>
      <Panel>
        <StyledText as="heading">
          {year === 'all' ? 'By month, all years' : `By month, ${year}`}
        </StyledText>
        <MonthBars
          title="Number of ascents"
          values={byMonth(months, year, 'ascents')}
          colour="action"
        />
        <MonthBars
          title={`Gain (${symbol})`}
          values={inUnits(byMonth(months, year, 'gainM'))}
          colour="star"
        />
      </Panel>
      <Panel>
        <StyledText as="heading">Year over year</StyledText>
        <YearLines
          title={`Cumulative gain (${symbol})`}
          years={chosenFirst.map((each) => ({
            year: each,
            values: inUnits(cumulativeGain(months, each, today)),
          }))}
        />
      </Panel>
    </>
  );
}

export function StatisticsTab(): ReactNode {
  const [year, setYear] = useState<YearChoice>('all');
  const query = useSums(year);
  const years = yearsOf(query.data?.months ?? []);
  // The chosen year's last ascent was deleted.
  if (query.data && year !== 'all' && !years.includes(year)) setYear('all');
  return (
    <Page kind="tab" title="Statistics">
      <Scroll>
        <Loaded query={query} shape="rows">
          {(sums) =>
            years.length === 0 ? (
              <EmptyMessage title="Log your first ascent to see statistics.">
                <OpenMapButton />
              </EmptyMessage>
            ) : (
              <>
                <Chips<YearChoice>
                  name="Year"
                  options={[
                    ['all', 'All'],
                    ...years.map((each): [number, string] => [each, String(each)]),
                  ]}
                  value={year}
                  onChange={setYear}
                />
                <YearInFigures sums={sums} year={year} />
              </>
            )
          }
        </Loaded>
      </Scroll>
    </Page>
  );
}
