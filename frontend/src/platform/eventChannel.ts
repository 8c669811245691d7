import mitt from 'mitt';

interface EventChannel<Event> {
  emit: (event: Event) => void;
  /** Returns a function that removes `listener`. */
  subscribe: (listener: (event: Event) => void) => () => void;
}

export function createEventChannel<Event = void>(): EventChannel<Event> {
  const emitter = mitt<{ event: Event }>();
  return {
    emit: (event) => emitter.emit('event', event),
    subscribe(listener) {
      emitter.on('event', listener);
      return () => emitter.off('event', listener);
    },
  };
}
