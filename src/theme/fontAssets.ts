import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Fraunces_400Regular_Italic } from '@expo-google-fonts/fraunces/400Regular_Italic';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from './typography';

// Imported by subpath: a package's index bundles every one of its faces.
export const FONT_ASSETS: Record<string, FontSource> = {
  [FONT_FAMILIES.serif]: Fraunces_600SemiBold,
  [FONT_FAMILIES.serifItalic]: Fraunces_400Regular_Italic,
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semiBold]: Inter_600SemiBold,
  ...MaterialCommunityIcons.font,
};
