import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { FONT_FAMILIES } from './tokens';

/** True once loading has finished. After a failure the app runs on system fonts. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.condensed]: BarlowCondensed_600SemiBold,
    [FONT_FAMILIES.condensedBold]: BarlowCondensed_700Bold,
    ...Ionicons.font,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
