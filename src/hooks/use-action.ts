import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { ask } from '@/lib/device/ask';
import { explain } from '@/lib/problems';

export interface Action<Input> {
  run: (input: Input) => void;
  isRunning: boolean;
}

/** Runs one at a time, so a double tap acts once, and shows a failure under the given title. */
export function useAction<Input = void>(
  failureTitle: string,
  act: (input: Input) => Promise<unknown>,
): Action<Input> {
  // Both taps of a double tap can arrive before a render.
  const isBusy = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: act,
    onError: (error) => void ask({ title: failureTitle, message: explain(error) }),
    onSettled: () => {
      isBusy.current = false;
    },
  });
  return {
    isRunning: isPending,
    run: (input) => {
      if (isBusy.current) return;
      isBusy.current = true;
      mutate(input);
    },
  };
}
