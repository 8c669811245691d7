interface StoredState<Value> {
  get: () => Value;
  set: (value: Value) => void;
}

/** The state of a fake that outlives a page reload, as a phone's settings outlive the app. */
export function createStoredState<Value>(name: string, initialValue: Value): StoredState<Value> {
  const key = `fake.${name}`;
  return {
    get() {
      const json = localStorage.getItem(key);
      return json === null ? initialValue : (JSON.parse(json) as Value);
    },
    set: (value) => localStorage.setItem(key, JSON.stringify(value)),
  };
}
