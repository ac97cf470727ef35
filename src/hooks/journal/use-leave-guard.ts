import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useLayoutEffect, useState } from 'react';
import { ask } from '@/lib/device/ask';
import { catchHistoryBack } from '@/lib/device/back-button';

/**
 * Makes every way out of a changed form ask first.
 * Returns the function that leaves for a summit's screen once the form is saved.
 */
export function useLeaveGuard(
  isChanged: boolean,
  onDiscard?: () => Promise<void>,
): (summitKey: string) => void {
  const navigation = useNavigation();
  const [savedKey, setSavedKey] = useState<string | null>(null);

  const isGuarded = isChanged && savedKey === null;
  useLayoutEffect(() => (isGuarded ? catchHistoryBack(router.back) : undefined), [isGuarded]);
  usePreventRemove(isGuarded, async ({ data }) => {
    const isSure = await ask({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirm: 'Discard',
      cancel: 'Keep editing',
      destructive: true,
    });
    if (!isSure) return;
    await onDiscard?.();
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (savedKey !== null) router.dismissTo(`/summit/${savedKey}`);
  }, [savedKey]);

  return setSavedKey;
}
