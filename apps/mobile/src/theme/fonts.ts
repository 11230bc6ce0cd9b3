import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Raleway_700Bold } from '@expo-google-fonts/raleway/700Bold';
import { PixelRatio, Platform, type TextProps, type TextStyle } from 'react-native';

export const FONT_FILES = { DMSans_400Regular, DMSans_500Medium, DMSans_700Bold, Raleway_700Bold };

/** Phones scale points by the member's text size; browsers scale only rem. */
function scalable(points: number): number {
  return Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;
}

/** A length that grows with the member's text size. */
export function growWithText(points: number): number {
  return Platform.OS === 'web' ? scalable(points) : points * PixelRatio.getFontScale();
}

function face(family: keyof typeof FONT_FILES, size: number, leading: number): TextStyle {
  return {
    fontFamily: Platform.OS === 'web' ? `${family}, system-ui, sans-serif` : family,
    fontSize: scalable(size),
    lineHeight: scalable(Math.round(size * leading)),
    // Raleway's default numerals hang below the line.
    fontVariant: ['lining-nums'],
  };
}

export const TYPE = {
  figure: face('DMSans_700Bold', 42, 1.2),
  display: face('Raleway_700Bold', 32, 1.2),
  title: face('Raleway_700Bold', 28, 1.2),
  heading: face('Raleway_700Bold', 20, 1.2),
  value: face('DMSans_700Bold', 24, 1.2),
  strong: face('DMSans_700Bold', 18, 1.3),
  label: face('DMSans_500Medium', 16, 1.4),
  body: face('DMSans_400Regular', 16, 1.5),
  small: face('DMSans_400Regular', 14, 1.4),
  smallStrong: face('DMSans_700Bold', 14, 1.4),
  caption: face('DMSans_500Medium', 12, 1.4),
};

export type TypeName = keyof typeof TYPE;

const HEADER_GROWTH = 1.35;

/** A header never scrolls away, so large text grows it only this far, as the platforms' own bars do. */
export function capGrowth(type: TypeName): Pick<TextProps, 'maxFontSizeMultiplier' | 'style'> {
  const cap = (size: number | undefined) =>
    `min(${size}, ${parseFloat(String(size)) * 16 * HEADER_GROWTH}px)` as unknown as number;
  const { fontSize, lineHeight } = TYPE[type];
  return Platform.OS === 'web'
    ? { style: { fontSize: cap(fontSize), lineHeight: cap(lineHeight) } }
    : { maxFontSizeMultiplier: HEADER_GROWTH };
}
