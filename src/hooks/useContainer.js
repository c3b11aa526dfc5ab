import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const ContainerContext = createContext(null);

export function useServices() {
  return useContext(ContainerContext).services;
}

/** Returns the container's instance of `factory`. */
export function useInstance(factory) {
  return useContext(ContainerContext).resolve(factory);
}

/** Subscribes to the zustand store that `storeFactory` creates. */
export function useFeatureStore(storeFactory, selector) {
  return useStore(useInstance(storeFactory), selector);
}
