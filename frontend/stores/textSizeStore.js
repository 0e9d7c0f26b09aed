import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { TEXT_VARIANTS } from '../theme/typography';

export const MIN_FONT_SIZE = 15;
export const MAX_FONT_SIZE = 23;
export const FONT_SIZE_STEP = 2;

/** The font size of questions in the test player. */
export const useTextSizeStore = create(
  persist(() => ({ fontSize: TEXT_VARIANTS.question.fontSize }), {
    name: 'questionTextSize',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
