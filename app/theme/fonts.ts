import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, type FontSource } from 'expo-font';

const swapped = (uri: number): FontSource => ({ uri, display: FontDisplay.SWAP });

export const FONTS: Record<string, FontSource> = {
  InterRegular: swapped(Inter_400Regular),
  InterSemiBold: swapped(Inter_600SemiBold),
  InterBold: swapped(Inter_700Bold),
  ...Ionicons.font,
};
