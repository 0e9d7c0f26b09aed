import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_FILES = {
  ...Ionicons.font,
  'Inter-400': Inter_400Regular,
  'Inter-600': Inter_600SemiBold,
  'Inter-700': Inter_700Bold,
  'Inter-800': Inter_800ExtraBold,
  'NotoSansDevanagari-400': NotoSansDevanagari_400Regular,
  'NotoSansDevanagari-600': NotoSansDevanagari_600SemiBold,
  'NotoSansDevanagari-700': NotoSansDevanagari_700Bold,
};
