import brand from '@/constants/brand.json';

const light = {
  page: '#F7F8F4',
  card: '#FFFFFF',
  /** Filled fields, round buttons and grey panels. */
  inset: '#EAECE5',
  /** The main text colour, which is pale in the dark. */
  ink: brand.ink,
  muted: '#526056',
  faint: '#626A5F',
  /** A fill only: as text it can't be read on a light page. */
  lime: brand.lime,
  limeDown: '#8FCB45',
  onLime: brand.ink,
  /** Lime's stand-in for text and icons. */
  accent: '#4F6E19',
  accentTint: '#E7F6C9',
  /** Text and icons on a fill of `ink`, `accent` or `danger`. */
  onFill: '#FFFFFF',
  accentOnInk: brand.lime,
  divider: '#DDE2D6',
  rim: '#C9CFC1',
  outline: '#7C8578',
  good: '#0C7549',
  goodTint: '#E0F4E8',
  warning: '#8A5800',
  warningTint: '#FAEDC8',
  danger: '#C42B31',
  dangerTint: '#FCEAE7',
  verified: '#1C63C7',
  verifiedTint: '#E6EFFC',
  coffee: '#7A4A12',
  coffeeTint: '#F6E3BF',
  food: '#A8341A',
  foodTint: '#FFDDD2',
  workout: '#3F5F0C',
  workoutTint: '#D9F2AE',
  explore: '#0B5F7A',
  exploreTint: '#CFECF5',
  nightlife: '#5D3BA8',
  nightlifeTint: '#E6DEFA',
  other: '#3D4842',
  otherTint: '#E0E4DA',
  backdrop: 'rgba(14, 17, 19, 0.5)',
  frosted: 'rgba(255, 255, 255, 0.82)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  page: brand.ink,
  card: '#1C2124',
  inset: '#252B2F',
  ink: '#EDF1F2',
  muted: '#B7C0C2',
  faint: '#8F989A',
  lime: brand.lime,
  limeDown: '#C3F07A',
  onLime: brand.ink,
  accent: brand.lime,
  accentTint: '#243016',
  onFill: brand.ink,
  accentOnInk: brand.ink,
  divider: '#2A3134',
  rim: '#434C50',
  outline: '#778184',
  good: '#2ED18C',
  goodTint: '#112E23',
  warning: '#FFB84D',
  warningTint: '#332713',
  danger: '#FF5B60',
  dangerTint: '#35181B',
  verified: '#5B9DFF',
  verifiedTint: '#14253F',
  coffee: '#F0C481',
  coffeeTint: '#3D2E16',
  food: '#FFA088',
  foodTint: '#45231B',
  workout: '#B9E87A',
  workoutTint: '#2A3A15',
  explore: '#7DD3EE',
  exploreTint: '#133541',
  nightlife: '#C4AEFA',
  nightlifeTint: '#30264D',
  other: '#CBD3D5',
  otherTint: '#30383C',
  backdrop: 'rgba(0, 0, 0, 0.68)',
  frosted: 'rgba(28, 33, 36, 0.82)',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

/** Inside an ink card. `card` is the ink itself, and `page` is still the page around it. */
export const inkPalettes: Record<Scheme, Palette> = {
  light: { ...dark, page: light.page, card: brand.ink },
  // On a page that is ink already, it is lifted above the other cards.
  dark: {
    ...dark,
    card: '#272F33',
    inset: '#363F44',
    divider: '#414B50',
    rim: '#586267',
    outline: '#8F989A',
    faint: '#A9B2B4',
    danger: '#FF8C90',
    verified: '#82B4FF',
  },
};

/** What a tag, tile or banner means, as a text colour and the surface behind it. */
export const tones = {
  neutral: { text: 'muted', surface: 'inset' },
  plain: { text: 'ink', surface: 'inset' },
  lime: { text: 'onLime', surface: 'lime' },
  ink: { text: 'accentOnInk', surface: 'ink' },
  accent: { text: 'accent', surface: 'accentTint' },
  good: { text: 'good', surface: 'goodTint' },
  warning: { text: 'warning', surface: 'warningTint' },
  danger: { text: 'danger', surface: 'dangerTint' },
  verified: { text: 'verified', surface: 'verifiedTint' },
  coffee: { text: 'coffee', surface: 'coffeeTint' },
  food: { text: 'food', surface: 'foodTint' },
  workout: { text: 'workout', surface: 'workoutTint' },
  explore: { text: 'explore', surface: 'exploreTint' },
  nightlife: { text: 'nightlife', surface: 'nightlifeTint' },
  other: { text: 'other', surface: 'otherTint' },
} as const satisfies Record<string, { text: ColorName; surface: ColorName }>;

export type Tone = keyof typeof tones;
