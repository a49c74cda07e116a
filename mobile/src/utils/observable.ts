/** A value in the shape that `useSyncExternalStore` reads. */
export interface Observable<Value> {
  getValue(): Value;
  subscribe(listener: () => void): () => void;
}

export interface MutableObservable<Value> extends Observable<Value> {
  setValue(value: Value): void;
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
