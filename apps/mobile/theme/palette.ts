const light = {
  page: '#FFFFFF',
  inset: '#F6F5F9',
  card: '#FFFFFF',
  ink: '#101114',
  muted: '#5B5D6B',
  faint: '#686A7A',
  accent: '#7132F5',
  accentDown: '#5B27C4',
  accentTint: '#F1EBFE',
  /** Text and icons on a filled accent or danger surface. */
  onFill: '#FFFFFF',
  divider: '#E7E6EE',
  rim: '#D9D8E3',
  outline: '#868898',
  good: '#0C7549',
  goodTint: '#E6F6EE',
  warning: '#8A5800',
  warningTint: '#FDF3DF',
  danger: '#C42B31',
  dangerTint: '#FDEEEE',
  verified: '#1C63C7',
  verifiedTint: '#E9F1FD',
  backdrop: 'rgba(16, 17, 20, 0.45)',
  frosted: 'rgba(255, 255, 255, 0.8)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  page: '#0E0D12',
  inset: '#17151D',
  card: '#1F1C27',
  ink: '#F5F4F8',
  muted: '#A6A4B3',
  faint: '#918FA0',
  accent: '#9D6BFF',
  accentDown: '#B389FF',
  accentTint: '#241A3D',
  onFill: '#0E0D12',
  divider: '#2A2733',
  rim: '#413D50',
  outline: '#726F82',
  good: '#2ED18C',
  goodTint: '#112A21',
  warning: '#FFB84D',
  warningTint: '#2F2413',
  danger: '#FF5B60',
  dangerTint: '#33161A',
  verified: '#5B9DFF',
  verifiedTint: '#14233D',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  frosted: 'rgba(31, 28, 39, 0.8)',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

/** What a tag, banner or toast means, as a text colour and the surface behind it. */
export const tones = {
  neutral: { text: 'muted', surface: 'inset' },
  accent: { text: 'accent', surface: 'accentTint' },
  good: { text: 'good', surface: 'goodTint' },
  warning: { text: 'warning', surface: 'warningTint' },
  danger: { text: 'danger', surface: 'dangerTint' },
  verified: { text: 'verified', surface: 'verifiedTint' },
} as const satisfies Record<string, { text: ColorName; surface: ColorName }>;

export type Tone = keyof typeof tones;
