/** A phone does this by itself. */
export function keepDragsFromPressing(): void {}
