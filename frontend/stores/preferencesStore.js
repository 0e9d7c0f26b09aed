import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import i18n from '../locales/i18n';
import { useThemeStore } from '../theme/useColors';

const LANGUAGE_KEY = 'language';

export async function restorePreferences() {
  const deviceLanguage = getLocales()[0]?.languageCode === 'hi' ? 'hi' : 'en';
  await i18n.changeLanguage((await AsyncStorage.getItem(LANGUAGE_KEY)) ?? deviceLanguage);
  await useThemeStore.persist.rehydrate();
}

export async function setLanguage(language) {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
}
