// Steps that the ascent editor's tests share.
import { NativeModules, Platform } from 'react-native';
import { getAscent, listAscents } from '@/lib/journal/ascents';
import { getSummit, setFavourite } from '@/lib/journal/summits';
import { peak } from '../records';
import { find, fireEvent, launch, pass, press, screen, waitFor } from './app';

export async function openEditor() {
  await setFavourite(peak(), true);
  await launch('/log-ascent?summit=peak-1');
  // The start-up sweep empties the picker's folder, so pictures are made only after it.
  await find('button', 'Save');
  await pass(50);
}

export async function saved() {
  await find('heading', 'Ascents');
  // The list's timers fire while the journal is read, which React allows inside `waitFor`.
  return waitFor(async () => {
    const ascents = await listAscents((await getSummit('peak-1')).summitId);
    expect(ascents).toHaveLength(1);
    return getAscent(ascents[0].id);
  });
}

export async function pickDate(date) {
  if (Platform.OS === 'ios')
    return fireEvent(await screen.findByLabelText('Date'), 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });
  NativeModules.RNCDatePicker.open.mockResolvedValue({
    action: 'dateSetAction',
    timestamp: date.getTime(),
  });
  await press(/^Date/);
  await pass(10);
}
