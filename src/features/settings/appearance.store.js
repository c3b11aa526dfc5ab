import { createStore } from 'zustand';

import { STORAGE_KEYS } from '@/lib/storage/keys';
import { readRecord, writeRecord } from '@/lib/storage/records';

export const APPEARANCES = ['system', 'light', 'dark'];

export function createAppearanceStore({ services: { storage } }) {
  return createStore((set) => ({
    appearance: 'system',

    async load() {
      const appearance = await readRecord(storage, STORAGE_KEYS.appearance);
      if (APPEARANCES.includes(appearance)) set({ appearance });
    },

    async setAppearance(appearance) {
      await writeRecord(storage, STORAGE_KEYS.appearance, appearance);
      set({ appearance });
    },
  }));
}
