import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { AscentText } from '@/domain/journal/ascent-form';
import { distanceUnit, heightUnit } from '@/domain/quantities/units';
import {
  useAscentEditor,
  useOpenedDraft,
  type AscentErrors,
  type EditorParams,
  type OpenedDraft,
} from '@/hooks/journal/use-ascent-editor';
import { useHasOtherAscentOn } from '@/hooks/journal/use-ascents';
import { Button } from '../ui/Button';
import { DayField } from '../ui/DayField';
import { Field } from '../ui/Field';
import { Loaded } from '../ui/Loaded';
import { Page, Scroll } from '../ui/Page';
import { Reveal } from '../ui/Reveal';
import { StyledText } from '../ui/StyledText';
import { WorkoutLink } from '../workouts/WorkoutLink';
import { PhotoTray } from './PhotoTray';
import { SummitChooser } from './SummitChooser';
import { WalkFiguresButton } from './WalkFiguresButton';

function AscentForm({ opened }: { opened: OpenedDraft }): ReactNode {
  const [refused, setRefused] = useState<AscentErrors>({});
  const { draft, change, errors, photos, save } = useAscentEditor(opened, (found) => {
    Keyboard.dismiss();
    setRefused(found);
  });
  const sharesDay = useHasOtherAscentOn(draft.text.date, draft.ascentId);
  const type = (name: keyof AscentText) => (typed: string) =>
    change((last) => ({ ...last, text: { ...last.text, [name]: typed } }));
  // Errors come in the form's order, and each refused Save gives a new object.
  const ifFirst = (name: keyof AscentErrors): unknown =>
    Object.keys(refused)[0] === name && refused;
  const field = (name: keyof AscentText, props: ComponentProps<typeof Field>): ReactNode => (
    <Reveal on={ifFirst(name)}>
      <Field value={draft.text[name]} error={errors[name]} onChangeText={type(name)} {...props} />
    </Reveal>
  );
  return (
    <Page
      kind="form"
      title={draft.isNew ? 'New ascent' : 'Edit ascent'}
      action={
        <Button label="Save" kind="primary" disabled={photos.isBusy} onPress={() => save.run()} />
      }
    >
      <Scroll>
        {opened.isRestored && (
          <StyledText as="small" tone="muted">
            This was still unsaved when the app closed.
          </StyledText>
        )}
        <Reveal on={ifFirst('summit')}>
          <SummitChooser
            summit={draft.summit}
            error={errors.summit}
            onChange={(summit) => change((last) => ({ ...last, summit }))}
          />
        </Reveal>
        <Reveal on={ifFirst('date')}>
          <DayField
            label="Date"
            value={draft.text.date}
            error={errors.date}
            onChange={type('date')}
          />
        </Reveal>
        {sharesDay && (
          <StyledText as="small" tone="accent">
            Another ascent has this date. Figures add up in your totals, so enter a shared distance
            once.
          </StyledText>
        )}
        {field('durationMin', { label: 'Duration', hint: 'h:mm', takes: 'signs' })}
        {field('distanceM', {
          label: 'Distance',
          hint: distanceUnit[draft.units].symbol,
          takes: 'amount',
        })}
        {field('gainM', {
          label: 'Elevation gain',
          hint: heightUnit[draft.units].symbol,
          takes: 'amount',
        })}
        <WalkFiguresButton draft={draft} change={change} />
        {field('notes', { label: 'Notes', multiline: true })}
        <PhotoTray photos={draft.photos} editing={photos} />
        <WorkoutLink draft={draft} change={change} />
      </Scroll>
    </Page>
  );
}

export function AscentEditor(): ReactNode {
  const query = useOpenedDraft(useLocalSearchParams<EditorParams>());
  if (query.data) return <AscentForm opened={query.data} />;
  return (
    <Page kind="detail" title="Ascent">
      <Loaded query={query} shape="page">
        {() => null}
      </Loaded>
    </Page>
  );
}
