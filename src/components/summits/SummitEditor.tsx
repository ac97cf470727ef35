import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { Peak } from '@/domain/peaks/peaks';
import { checkSummit, summitAsText, type SummitText } from '@/domain/journal/summit-form';
import { heightUnit } from '@/domain/quantities/units';
import { useLeaveGuard } from '@/hooks/journal/use-leave-guard';
import { usePeak, useSaveManualSummit } from '@/hooks/journal/use-summits';
import { useUnits } from '@/hooks/use-units';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { EmptyMessage } from '../ui/EmptyMessage';
import { Loaded } from '../ui/Loaded';
import { Page, Scroll } from '../ui/Page';

function SummitForm({ stored }: { stored: Peak | null }): ReactNode {
  const units = useUnits();
  const [before] = useState(() => summitAsText(stored, units));
  const [text, setText] = useState(before);
  const [hasTried, setHasTried] = useState(false);
  const checked = checkSummit(text, stored, units);
  const errors = hasTried && 'errors' in checked ? checked.errors : {};
  const save = useSaveManualSummit(
    stored,
    useLeaveGuard(JSON.stringify(text) !== JSON.stringify(before)),
  );
  const submit = (): void => {
    setHasTried(true);
    if ('values' in checked) save.run(checked.values);
    else Keyboard.dismiss();
  };
  const bound = (name: keyof SummitText): Partial<ComponentProps<typeof Field>> => ({
    value: text[name],
    error: errors[name],
    onChangeText: (typed) => setText((last) => ({ ...last, [name]: typed })),
  });
  return (
    <Page
      kind="form"
      title={stored ? 'Edit summit' : 'New summit'}
      action={<Button label="Save" kind="primary" onPress={submit} />}
    >
      <Scroll>
        <Field label="Name" autoCapitalize="words" autoCorrect={false} {...bound('name')} />
        <Field
          label="Elevation"
          hint={heightUnit[units].symbol}
          takes="signs"
          {...bound('elevationM')}
        />
        <Field label="Latitude" hint="degrees, south is negative" takes="signs" {...bound('lat')} />
        <Field label="Longitude" hint="degrees, west is negative" takes="signs" {...bound('lon')} />
      </Scroll>
    </Page>
  );
}

function StoredSummitForm({ summitKey }: { summitKey: string }): ReactNode {
  const query = usePeak(summitKey);
  if (query.data?.osmId === null) return <SummitForm stored={query.data} />;
  return (
    <Page kind="detail" title="Edit summit">
      <Loaded query={query} shape="page">
        {() => <EmptyMessage title="Only summits added manually can be edited" />}
      </Loaded>
    </Page>
  );
}

export function SummitEditor(): ReactNode {
  const { summit } = useLocalSearchParams<{ summit?: string }>();
  return summit ? <StoredSummitForm summitKey={summit} /> : <SummitForm stored={null} />;
}
