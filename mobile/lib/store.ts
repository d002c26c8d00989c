import { useSyncExternalStore } from 'react';

export interface Store<State> {
  getState(): State;
  setState(state: State): void;
  subscribe(listener: () => void): () => void;
}

/** Creates observable state for modules that also run outside React. */
export function createStore<State>(initialState: State): Store<State> {
  let currentState = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => currentState,
    setState(state) {
      currentState = state;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useStore<State>(store: Store<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}
