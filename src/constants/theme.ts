import colors from './colors.json';

export { colors };

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';
export type TextTone = Tone | 'muted' | 'onAccent';

/** Text and icon colours. Each keeps 4.5:1 on the page, on a card and on its own tint. */
export const TEXT_COLORS: Record<TextTone, string> = {
  neutral: colors.text,
  muted: colors.muted,
  accent: colors.accentText,
  success: colors.successText,
  warning: colors.warningText,
  danger: colors.dangerText,
  info: colors.infoText,
  onAccent: colors.page,
};

export const TONE_COLORS: Record<Tone, string> = {
  neutral: colors.outline,
  accent: colors.accent,
  success: colors.success,
  warning: colors.warning,
  danger: colors.danger,
  info: colors.info,
};

export const TINT_CLASSES: Record<Tone, string> = {
  neutral: 'border-border bg-text/5',
  accent: 'border-accent/35 bg-accent/12',
  success: 'border-success/35 bg-success/12',
  warning: 'border-warning/35 bg-warning/12',
  danger: 'border-danger/35 bg-danger/12',
  info: 'border-info/35 bg-info/12',
};

/** A screen's column: page padding on a phone, centred and capped on a tablet. */
export const COLUMN_CLASSES = 'w-full max-w-3xl self-center px-page';
