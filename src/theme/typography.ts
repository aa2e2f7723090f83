import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

export const typography = {
  hero: { fontFamily: 'Inter_800ExtraBold', fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  display: { fontFamily: 'Inter_800ExtraBold', fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  headline: { fontFamily: 'Inter_700Bold', fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 23 },
  rowTitle: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20 },
  rowBody: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'Inter_700Bold', fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: 'Inter_700Bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof fontAssets }>;

export type TextVariant = keyof typeof typography;
