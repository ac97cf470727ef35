import { useState, type ReactNode } from 'react';
import type { Peak } from '@/domain/peaks/peaks';
import { listSummits } from '@/domain/journal/summit-list';
import { useSavedSummits } from '@/hooks/journal/use-summits';
import { PeakEntry } from '../summits/PeakEntry';
import { Touchable } from '../ui/Button';
import { FieldFrame, INPUT_BOX, NameFilter } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Loaded } from '../ui/Loaded';
import { StyledText } from '../ui/StyledText';

const SHOWN = 8;

function SavedMatches({ onChoose }: { onChoose: (summit: Peak) => void }): ReactNode {
  const [search, setSearch] = useState('');
  return (
    <Loaded query={useSavedSummits()}>
      {(summits) => {
        const found = listSummits(summits, {
          filter: 'all',
          search,
          listSort: 'name',
          sortDir: 'asc',
        });
        return (
          <>
            <NameFilter name="Search saved summits" value={search} onChange={setSearch} />
            {found.slice(0, SHOWN).map((summit) => (
              <PeakEntry key={summit.key} peak={summit} onPress={onChoose} />
            ))}
            <StyledText as="small" tone="muted">
              {found.length > SHOWN
                ? `${found.length - SHOWN} more. Type a name to find them.`
                : 'Only saved summits are listed. Find others on the map.'}
            </StyledText>
          </>
        );
      }}
    </Loaded>
  );
}

interface SummitChooserProps {
  summit: Peak | null;
  error?: string;
  onChange: (summit: Peak) => void;
}

export function SummitChooser({ summit, error, onChange }: SummitChooserProps): ReactNode {
  const [isOpen, setIsOpen] = useState(summit === null);
  const shown = summit?.name ?? 'Choose a summit';
  return (
    <FieldFrame label="Summit" error={error}>
      <Touchable
        name={`Summit: ${shown}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className={`${INPUT_BOX} flex-row items-center gap-2 border-edge`}
      >
        <StyledText className="flex-1">{shown}</StyledText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Touchable>
      {isOpen && (
        <SavedMatches
          onChoose={(chosen) => {
            onChange(chosen);
            setIsOpen(false);
          }}
        />
      )}
    </FieldFrame>
  );
}
