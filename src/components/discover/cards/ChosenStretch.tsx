import type { ReactNode } from 'react';
import type { Selection } from '@/domain/map/selection';
import { verdictOfParts } from '@/domain/walks/verdict';
import { Panel } from '../../ui/Panel';
import { RowEntry } from '../list/RowEntry';
import { SectionTitle } from './NearbySection';
import { PathFacts } from './PathFacts';

export function ChosenStretch(selection: Extract<Selection, { kind: 'stretch' }>): ReactNode {
  const { stretch, trails, at } = selection;
  return (
    <>
      <Panel className="gap-2">
        <PathFacts lengthM={stretch.lengthM} verdict={verdictOfParts([stretch])} />
      </Panel>
      {trails.length > 0 && <SectionTitle>Trails that follow it</SectionTitle>}
      {trails.map((trail) => (
        <RowEntry key={trail.key} row={{ kind: 'trail', trail, at }} from="card" />
      ))}
    </>
  );
}
