import type { ReactNode, UIEvent } from 'react';
import type { SheetFrameProps } from './SheetFrame';

/** A browser reveals what has focus by scrolling the sheet's clipping box. This raises the sheet in its place. */
export function SheetFrame({ onReachBelow, children }: SheetFrameProps): ReactNode {
  const onScroll = ({ target, currentTarget }: UIEvent): void => {
    const box = currentTarget.firstElementChild;
    if (!box || target !== box || box.scrollTop === 0) return;
    box.scrollTop = 0;
    onReachBelow();
  };
  return (
    <div style={{ display: 'contents' }} onScrollCapture={onScroll}>
      {children}
    </div>
  );
}
