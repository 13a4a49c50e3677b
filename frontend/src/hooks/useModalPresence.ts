import { useEffect, useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let openModalCount = 0;

function changeOpenModalCount(change: number): void {
  openModalCount += change;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Called by a modal that covers the whole app while it is mounted. */
export function useRegisterModal(): void {
  useEffect(() => {
    changeOpenModalCount(1);
    return () => changeOpenModalCount(-1);
  }, []);
}

export function useIsModalOpen(): boolean {
  return useSyncExternalStore(subscribe, () => openModalCount > 0);
}
