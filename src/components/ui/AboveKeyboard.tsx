import type { ReactNode } from 'react';

/** On iOS a scroll view makes room for the keyboard itself, and a browser resizes the page. */
export const AboveKeyboard = ({ children }: { children: ReactNode }): ReactNode => children;
