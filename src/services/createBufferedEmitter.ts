interface BufferedEmitter<Value> {
  emit: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => () => void;
}

/** Returns an emitter for one listener that buffers values while it has none. */
export function createBufferedEmitter<Value>(): BufferedEmitter<Value> {
  const bufferedValues: Value[] = [];
  let currentListener: ((value: Value) => void) | null = null;
  return {
    emit(value) {
      if (currentListener === null) {
        bufferedValues.push(value);
      } else {
        currentListener(value);
      }
    },

    subscribe(listener) {
      currentListener = listener;
      bufferedValues.splice(0).forEach((value) => listener(value));
      return () => {
        if (currentListener === listener) {
          currentListener = null;
        }
      };
    },
  };
}
