import type { ReactNode } from 'react';

export interface SheetFrameProps {
  /** Something below the screen's edge got the keyboard's focus, which only a browser does. */
  onReachBelow: () => void;
  children: ReactNode;
}

export const SheetFrame = ({ children }: SheetFrameProps): ReactNode => children;
