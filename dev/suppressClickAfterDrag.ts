const MAX_TAP_DISTANCE = 12;

/** On a phone a swipe cancels the press under it; a browser would still send a click. */
export function suppressClickAfterDrag(): void {
  let start = {x: 0, y: 0};
  addEventListener('pointerdown', ({x, y}) => (start = {x, y}), {
    capture: true,
  });
  addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      if (
        isFromPointer &&
        Math.hypot(event.x - start.x, event.y - start.y) > MAX_TAP_DISTANCE
      ) {
        event.stopPropagation();
      }
    },
    {capture: true},
  );
}
