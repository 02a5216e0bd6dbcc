import type { Unsubscribe } from '../src/host';

export function listenTo<EventType extends Event>(
  target: EventTarget,
  eventNames: readonly string[],
  listener: (event: EventType) => void,
): Unsubscribe {
  const controller = new AbortController();
  for (const eventName of eventNames)
    target.addEventListener(eventName, listener as EventListener, { signal: controller.signal });
  return () => controller.abort();
}
