import type { ReactNode } from 'react';
import type { Selection } from '@/domain/map/selection';
import { describeWays } from '@/domain/trails/description';
import { Panel } from '../../ui/Panel';
import { RowEntry } from '../list/RowEntry';
import { SectionTitle } from './NearbySection';
import { PathFacts } from './PathFacts';

export function ChosenStretch(selection: Extract<Selection, { kind: 'stretch' }>): ReactNode {
  const { stretch, trails, at } = selection;
  return (
    <>
      <Panel className="gap-2">
        <PathFacts
          lengthM={stretch.lengthM}
          extent="between junctions"
          description={describeWays([stretch.traits])}
        />
      </Panel>
      {trails.length > 0 && <SectionTitle>Trails that follow it</SectionTitle>}
      {trails.map((trail) => (
        <RowEntry key={trail.key} row={{ kind: 'trail', trail, at }} from="card" />
      ))}
    </>
  );
}
