const PRESS_SLOP = 10;

/** A mouse's drag ends in a click on whatever it began on, such as a sheet's grip or a photo. */
export function keepDragsFromPressing(): void {
  let down = { clientX: 0, clientY: 0 };
  addEventListener('pointerdown', (event) => (down = event), { capture: true });
  addEventListener(
    'click',
    (click) => {
      const moved = Math.hypot(click.clientX - down.clientX, click.clientY - down.clientY);
      // A click by keyboard has no `detail`.
      if (click.detail > 0 && moved > PRESS_SLOP) click.stopPropagation();
    },
    { capture: true },
  );
}
