import { NotoNastaliqUrdu_400Regular } from '@expo-google-fonts/noto-nastaliq-urdu/400Regular';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansGurmukhi_400Regular } from '@expo-google-fonts/noto-sans-gurmukhi/400Regular';
import { NotoSansGurmukhi_600SemiBold } from '@expo-google-fonts/noto-sans-gurmukhi/600SemiBold';
import { NotoSansHebrew_400Regular } from '@expo-google-fonts/noto-sans-hebrew/400Regular';
import { NotoSansHebrew_600SemiBold } from '@expo-google-fonts/noto-sans-hebrew/600SemiBold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_600SemiBold } from '@expo-google-fonts/noto-sans-tamil/600SemiBold';
import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import { NotoSansTelugu_600SemiBold } from '@expo-google-fonts/noto-sans-telugu/600SemiBold';
import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSansThai_600SemiBold } from '@expo-google-fonts/noto-sans-thai/600SemiBold';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { PlaypenSans_700Bold } from '@expo-google-fonts/playpen-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const ICON_FONT = { family: Ionicons.getFontFamily(), codePoints: Ionicons.glyphMap };

/** The bundled faces by family name. Chinese, Japanese and Korean use the system's. */
export const FONT_FILES = {
  ...(Ionicons.font as Record<string, number>),
  NotoSansArabic_400Regular,
  NotoSansArabic_600SemiBold,
  NotoSansBengali_400Regular,
  NotoSansBengali_600SemiBold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_600SemiBold,
  NotoSansGurmukhi_400Regular,
  NotoSansGurmukhi_600SemiBold,
  NotoSansHebrew_400Regular,
  NotoSansHebrew_600SemiBold,
  NotoSansTamil_400Regular,
  NotoSansTamil_600SemiBold,
  NotoSansTelugu_400Regular,
  NotoSansTelugu_600SemiBold,
  NotoSansThai_400Regular,
  NotoSansThai_600SemiBold,
  NotoSans_400Regular,
  NotoSans_600SemiBold,
  NotoNastaliqUrdu_400Regular,
  PlaypenSans_700Bold,
};
