import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/theme';

/** Returns true once loading has ended. After a failure the app renders in the system font. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.heading]: BricolageGrotesque_700Bold,
    [FONT_FAMILIES.regular]: NunitoSans_400Regular,
    [FONT_FAMILIES.bold]: NunitoSans_700Bold,
    [FONT_FAMILIES.extraBold]: NunitoSans_800ExtraBold,
    [FONT_FAMILIES.number]: SpaceGrotesk_700Bold,
  });
  return isLoaded || error !== null;
}
