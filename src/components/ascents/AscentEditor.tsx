import { useLocalSearchParams } from 'expo-router';
import { useRef, type ComponentProps, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import type { AscentText } from '@/domain/journal/ascent-form';
import { distanceUnit, heightUnit } from '@/domain/quantities/units';
import {
  useAscentEditor,
  useOpenedDraft,
  type EditorParams,
  type OpenedDraft,
} from '@/hooks/journal/use-ascent-editor';
import { useHasOtherAscentOn } from '@/hooks/journal/use-ascents';
import { Button } from '../ui/Button';
import { DayField } from '../ui/DayField';
import { Field } from '../ui/Field';
import { Loaded } from '../ui/Loaded';
import { Page, Scroll } from '../ui/Page';
import { StyledText } from '../ui/StyledText';
import { WorkoutLink } from '../workouts/WorkoutLink';
import { PhotoTray } from './PhotoTray';
import { SummitChooser } from './SummitChooser';

function AscentForm({ opened }: { opened: OpenedDraft }): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const { draft, change, errors, photos, save } = useAscentEditor(opened, () => {
    Keyboard.dismiss();
    scroll.current?.scrollTo({ y: 0 });
  });
  const sharesDay = useHasOtherAscentOn(draft.text.date, draft.ascentId);
  const type = (name: keyof AscentText) => (typed: string) =>
    change((last) => ({ ...last, text: { ...last.text, [name]: typed } }));
  const bound = (name: keyof AscentText): Partial<ComponentProps<typeof Field>> => ({
    value: draft.text[name],
    error: errors[name],
    onChangeText: type(name),
  });
  return (
    <Page
      kind="form"
      title={draft.isNew ? 'New ascent' : 'Edit ascent'}
      action={
        <Button label="Save" kind="primary" disabled={photos.isBusy} onPress={() => save.run()} />
      }
    >
      <Scroll ref={scroll}>
        {opened.isRestored && (
          <StyledText as="small" tone="muted">
            This was still unsaved when the app closed.
          </StyledText>
        )}
        <SummitChooser
          summit={draft.summit}
          error={errors.summit}
          onChange={(summit) => change((last) => ({ ...last, summit }))}
        />
        <DayField
          label="Date"
          value={draft.text.date}
          error={errors.date}
          onChange={type('date')}
        />
        {sharesDay && (
          <StyledText as="small" tone="accent">
            Another ascent has this date. Figures add up in your totals, so enter a shared distance
            once.
          </StyledText>
        )}
        <Field label="Duration" hint="h:mm" takes="signs" {...bound('durationMin')} />
        <Field
          label="Distance"
          hint={distanceUnit[draft.units].symbol}
          takes="amount"
          {...bound('distanceM')}
        />
        <Field
          label="Elevation gain"
          hint={heightUnit[draft.units].symbol}
          takes="amount"
          {...bound('gainM')}
        />
        <Field label="Notes" multiline {...bound('notes')} />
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
