import { create } from 'zustand';

/** An object, so that the same words shown twice count as a new toast. */
export const useShownToast = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

/** Confirms in a few words what has been done. It goes by itself, so it is not for failures. */
export const showToast = (message: string): void => useShownToast.setState({ toast: { message } });

export const hideToast = (): void => useShownToast.setState({ toast: null });
