import { Children, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { removeDirectionOverrides } from '@/domain/chat/direction-overrides';
import { isolateLineParts } from '@/domain/common/format';
import type { Language } from '@/domain/common/languages';
import { TEXT_COLORS, type TextTone } from '@/src/constants/theme';
import { useLanguage } from '@/src/i18n/language';

const BODY_VARIANTS = {
  large: { fontSize: 17, lineHeight: 24 },
  body: { fontSize: 15, lineHeight: 22 },
  detail: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
};
const DISPLAY_SIZES = { total: 50, title: 44, heading: 30, subheading: 22 };
// Past these factors one long word no longer fits a phone. Each still exceeds body text at 200%.
const MAX_DISPLAY_SCALES = { total: 1.2, title: 1.2, heading: 1.45, subheading: 1.75 };

type BodyVariant = keyof typeof BODY_VARIANTS;
type DisplayVariant = keyof typeof DISPLAY_SIZES;

interface FontSet {
  regular: string;
  bold: string;
  display: string;
  /** Makes a wider face take about the room of Bebas Neue. */
  displayScale: number;
  displayLineHeight: number;
}

const LATIN_FONTS: FontSet = {
  regular: 'font-body',
  bold: 'font-body-bold',
  display: 'font-display',
  displayScale: 1,
  displayLineHeight: 1.12,
};
// Bebas Neue has no Cyrillic or Vietnamese, and no bundled face has Arabic, Chinese or Korean.
const EXTENDED_FONTS: FontSet = {
  ...LATIN_FONTS,
  display: 'font-display-extended uppercase',
  displayScale: 0.74,
  displayLineHeight: 1.4,
};
const SYSTEM_FONTS: FontSet = {
  regular: '',
  bold: 'font-bold',
  display: 'font-bold',
  displayScale: 0.72,
  displayLineHeight: 1.45,
};
const FONTS_BY_LANGUAGE: Partial<Record<Language, FontSet>> = {
  ru: EXTENDED_FONTS,
  vi: EXTENDED_FONTS,
  ar: SYSTEM_FONTS,
  zh: SYSTEM_FONTS,
  ko: SYSTEM_FONTS,
};

interface AppTextProps extends TextProps {
  variant?: BodyVariant | DisplayVariant;
  tone?: TextTone;
  isBold?: boolean;
  /** Marks the text as a heading for screen readers. */
  headingLevel?: 1 | 2 | 3;
}

function isDisplayVariant(variant: BodyVariant | DisplayVariant): variant is DisplayVariant {
  return variant in DISPLAY_SIZES;
}

function getDisplayMetrics(
  variant: DisplayVariant,
  fonts: FontSet,
): { fontSize: number; lineHeight: number } {
  const fontSize = Math.round(DISPLAY_SIZES[variant] * fonts.displayScale);
  return { fontSize, lineHeight: Math.round(fontSize * fonts.displayLineHeight) };
}

export function AppText({
  variant = 'body',
  tone = 'neutral',
  isBold = false,
  headingLevel,
  className = '',
  style,
  children,
  ...props
}: AppTextProps): ReactNode {
  const fonts = FONTS_BY_LANGUAGE[useLanguage()] ?? LATIN_FONTS;
  const isDisplay = isDisplayVariant(variant);
  const bodyFont = isBold ? fonts.bold : fonts.regular;
  const headingProps: object = headingLevel ? { role: 'heading', 'aria-level': headingLevel } : {};
  return (
    <Text
      // Phones mirror "left" in a right-to-left layout, while the default follows the system's language.
      className={`${isDisplay ? fonts.display : bodyFont} text-left ${className}`}
      style={[
        isDisplay ? getDisplayMetrics(variant, fonts) : BODY_VARIANTS[variant],
        { color: TEXT_COLORS[tone] },
        style,
      ]}
      maxFontSizeMultiplier={isDisplay ? MAX_DISPLAY_SCALES[variant] : undefined}
      lineBreakStrategyIOS="hangul-word"
      {...headingProps}
      {...props}
    >
      {Children.map(children, (child) =>
        typeof child === 'string' ? isolateLineParts(removeDirectionOverrides(child)) : child,
      )}
    </Text>
  );
}
