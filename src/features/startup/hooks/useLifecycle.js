import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const LifecycleContext = createContext(null);

export function useLifecycle(selector) {
  return useStore(useContext(LifecycleContext), selector);
}
