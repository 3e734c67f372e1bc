import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { LilitaOne_400Regular } from '@expo-google-fonts/lilita-one/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { loadAsync } from 'expo-font';

import { fonts } from '@/constants/theme';

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...MaterialIcons.font,
    [fonts.display]: LilitaOne_400Regular,
    [fonts.body]: Nunito_600SemiBold,
    [fonts.bodyBold]: Nunito_800ExtraBold,
  });
}
