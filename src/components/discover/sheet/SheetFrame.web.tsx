import { useRef, type MouseEvent, type ReactNode, type UIEvent } from 'react';
import type { SheetFrameProps } from './SheetFrame';

const PRESS_SLOP = 10;

/** Makes the sheet behave in a browser as it does on a phone. */
export function SheetFrame({ onReachBelow, children }: SheetFrameProps): ReactNode {
  // A mouse's drag ends in a click on whatever it began on. A click by keyboard has no `detail`.
  const downAt = useRef({ x: 0, y: 0 });
  const onDown = ({ clientX: x, clientY: y }: MouseEvent): void => void (downAt.current = { x, y });
  const onClick = (click: MouseEvent): void => {
    const moved = Math.hypot(click.clientX - downAt.current.x, click.clientY - downAt.current.y);
    if (click.detail > 0 && moved > PRESS_SLOP) click.stopPropagation();
  };
  // A browser reveals what has focus by scrolling the clipping box. The sheet is raised in its place.
  const onScroll = ({ target, currentTarget }: UIEvent): void => {
    const box = currentTarget.firstElementChild;
    if (!box || target !== box || box.scrollTop === 0) return;
    box.scrollTop = 0;
    onReachBelow();
  };
  return (
    <div
      style={{ display: 'contents' }}
      onPointerDownCapture={onDown}
      onClickCapture={onClick}
      onScrollCapture={onScroll}
    >
      {children}
    </div>
  );
}
