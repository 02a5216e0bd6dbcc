export interface Point {
  x: number;
  y: number;
}

/** The wheel distance that doubles or halves the zoom. */
const WHEEL_DOUBLING_PX = 200;

function measurePinch({ touches }: TouchEvent): { distance: number; center: Point } | null {
  const [first, second] = Array.from(touches);
  if (!first || !second) return null;
  return {
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
    center: { x: (first.clientX + second.clientX) / 2, y: (first.clientY + second.clientY) / 2 },
  };
}

/** Reports each step of a pinch on a touch screen or a trackpad, which sends Ctrl+wheel. */
export function watchPinch(element: HTMLElement, onPinch: (factor: number, center: Point) => void): void {
  let previousDistance: number | undefined;

  function handleTouch(event: TouchEvent): void {
    const pinch = measurePinch(event);
    if (pinch && event.cancelable) event.preventDefault();
    if (pinch && previousDistance && event.type === 'touchmove') {
      onPinch(pinch.distance / previousDistance, pinch.center);
    }
    previousDistance = pinch?.distance;
  }

  function handleWheel(event: WheelEvent): void {
    if (!event.ctrlKey) return;
    event.preventDefault();
    onPinch(2 ** (-event.deltaY / WHEEL_DOUBLING_PX), { x: event.clientX, y: event.clientY });
  }

  element.addEventListener('touchstart', handleTouch, { passive: false });
  element.addEventListener('touchmove', handleTouch, { passive: false });
  element.addEventListener('wheel', handleWheel, { passive: false });
}
