const MAX_TAP_DISTANCE = 10;

/**
 * Drops the click that a browser sends after a mouse drag. On a phone, a swipe
 * cancels the press of the row that it starts on.
 */
export function suppressDragClicks(): void {
  let startX = 0;
  let startY = 0;
  addEventListener(
    'pointerdown',
    event => {
      startX = event.clientX;
      startY = event.clientY;
    },
    { capture: true },
  );
  addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      const distance = Math.hypot(
        event.clientX - startX,
        event.clientY - startY,
      );
      if (isPointerClick && distance > MAX_TAP_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
