import type { FontName, TextStyle } from './Frame';

interface FontSource {
  family: string;
  weight: string;
  url: string;
}

// Metro's web target evaluates a font module to its URL.
const FONT_SOURCES: Record<FontName, FontSource> = {
  SANS: {
    family: 'Roboto',
    weight: '400',
    url: require('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf') as string,
  },
  SANS_MEDIUM: {
    family: 'Roboto',
    weight: '500',
    url: require('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf') as string,
  },
  SANS_BOLD: {
    family: 'Roboto',
    weight: '700',
    url: require('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf') as string,
  },
  MONO: {
    family: 'KeyboardMono',
    weight: '500',
    url: require('../../modules/keyboard/assets/fonts/JetBrainsMono-Medium.ttf') as string,
  },
  MONO_BOLD: {
    family: 'KeyboardMono',
    weight: '700',
    url: require('../../modules/keyboard/assets/fonts/JetBrainsMono-Bold.ttf') as string,
  },
  EMOJI: {
    family: 'KeyboardEmoji',
    weight: '400',
    url: require('../../modules/keyboard/assets/fonts/NotoColorEmoji.ttf') as string,
  },
};

/** Registers the keyboard's fonts, and Roboto as Android's system font. The browser loads each on first use. */
export function registerFonts(): void {
  for (const { family, weight, url } of Object.values(FONT_SOURCES)) {
    document.fonts.add(new FontFace(family, `url("${url}")`, { weight, featureSettings: '"liga" 0, "calt" 0' }));
  }
}

export function getCssFont({ font, size }: TextStyle): string {
  const { family, weight } = FONT_SOURCES[font];
  return `${weight} ${size}px ${family}, Roboto, sans-serif`;
}
