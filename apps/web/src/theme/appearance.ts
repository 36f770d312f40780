import type { Appearance } from '@downstage/core/design';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

type AppearanceChoice = Appearance | 'system';

export const useAppearance = create(
  persist((): { choice: AppearanceChoice } => ({ choice: 'system' }), { name: 'appearance' }),
);
