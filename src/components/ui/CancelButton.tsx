import { useEffect, useRef, type ReactNode } from 'react';
import { Button } from './Button';

const DOUBLE_TAP_MS = 400;

/**
 * Cancel appears where the button that started the work was, and so where the second half of a
 * double tap lands. This gives a press handler that does nothing for a moment after it appears.
 */
export function useCancelPress(cancel: () => unknown, isShown = true): () => void {
  const isArmed = useRef(false);
  useEffect(() => {
    isArmed.current = false;
    const timer = setTimeout(() => (isArmed.current = isShown), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isShown]);
  return () => void (isArmed.current && cancel());
}

interface CancelButtonProps {
  label?: string;
  kind?: 'outline' | 'plain';
  className?: string;
  onPress: () => unknown;
}

export function CancelButton({ label = 'Cancel', onPress, ...look }: CancelButtonProps): ReactNode {
  return <Button label={label} onPress={useCancelPress(onPress)} {...look} />;
}
