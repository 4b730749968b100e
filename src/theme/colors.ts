export const colors = {
  background: '#1a1a1a',
  card: '#2a2a2a',
  raised: '#333333',
  divider: '#444444',
  outline: '#7a7e85',
  text: '#ffffff',
  quietText: '#a8acb3',
  accent: '#81b0ff',
  onAccent: '#0e1a2e',
  good: '#5fd08a',
  warning: '#ffb040',
  danger: '#ff8585',
  backdrop: '#000000',
} as const;

export type Tone =
  'default' | 'quiet' | 'accent' | 'onAccent' | 'good' | 'warning' | 'danger';

export const toneColors: Record<Tone, string> = {
  default: colors.text,
  quiet: colors.quietText,
  accent: colors.accent,
  onAccent: colors.onAccent,
  good: colors.good,
  warning: colors.warning,
  danger: colors.danger,
};

/** Each tone at 12% over `colors.card`. Opaque, so contrast holds on every surface. */
export const toneTints = {
  quiet: '#393a3a',
  accent: '#343a44',
  good: '#303e36',
  warning: '#443a2d',
  danger: '#443535',
} as const;

export type TintedTone = keyof typeof toneTints;
