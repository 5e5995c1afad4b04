import type { AppStore, RootState } from '../../redux/store';

type Cleanup = () => void;

/** The lifetime of one signed-in account: all that is registered here ends with it. */
export interface Scope {
  isDisposed(): boolean;
  addCleanup(cleanup: Cleanup): void;
  /** Calls `handler` now and whenever the selected value changes. It may dispatch. */
  watch<Value>(
    selector: (state: RootState) => Value,
    handler: (value: Value) => void,
  ): void;
  /** Keeps one resource open for each distinct key among the selected items. */
  keepOpen<Item>(
    selector: (state: RootState) => readonly Item[],
    getKey: (item: Item) => string,
    openResource: (item: Item) => Cleanup,
  ): void;
  dispose(): void;
}

export function createScope(store: AppStore): Scope {
  const cleanups: Cleanup[] = [];
  let isDisposed = false;

  const watch: Scope['watch'] = (selector, handler) => {
    let handled: { value: unknown } | undefined;
    let isHandling = false;
    function handleChanges() {
      // A handler's own dispatch is picked up by the loop, so handlers never nest.
      if (isHandling) {
        return;
      }
      isHandling = true;
      try {
        let value = selector(store.getState());
        while (!isDisposed && (!handled || handled.value !== value)) {
          handled = { value };
          handler(value);
          value = selector(store.getState());
        }
      } finally {
        isHandling = false;
      }
    }
    cleanups.push(store.subscribe(handleChanges));
    handleChanges();
  };

  const keepOpen: Scope['keepOpen'] = (selector, getKey, openResource) => {
    const resources = new Map<string, Cleanup>();
    cleanups.push(() => resources.forEach(closeResource => closeResource()));
    watch(selector, items => {
      const itemsByKey = new Map(items.map(item => [getKey(item), item]));
      for (const [key, closeResource] of resources) {
        if (!itemsByKey.has(key)) {
          resources.delete(key);
          closeResource();
        }
      }
      for (const [key, item] of itemsByKey) {
        if (!resources.has(key)) {
          resources.set(key, openResource(item));
        }
      }
    });
  };

  return {
    watch,
    keepOpen,
    isDisposed: () => isDisposed,
    addCleanup: cleanup => cleanups.push(cleanup),
    dispose() {
      isDisposed = true;
      cleanups
        .splice(0)
        .reverse()
        .forEach(cleanup => cleanup());
    },
  };
}
