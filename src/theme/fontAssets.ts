// Each weight comes from its own module, so that the other weights stay out of the bundle.
import { Inconsolata_400Regular } from '@expo-google-fonts/inconsolata/400Regular';
import { Inconsolata_700Bold } from '@expo-google-fonts/inconsolata/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inconsolata_400Regular,
  Inconsolata_700Bold,
};
