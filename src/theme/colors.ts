export type Palette = {
  scheme: 'light' | 'dark';
  page: string;
  wash: string;
  card: string;
  field: string;
  divider: string;
  /** The outline of inputs and switches, which needs 3:1 contrast. */
  controlBorder: string;
  upperDisc: string;
  lowerDisc: string;
  text: string;
  quiet: string;
  inverse: string;
  link: string;
  success: string;
  danger: string;
  warning: string;
  /** Opaque backgrounds for text of the same tone. */
  tints: Record<AccentTone, string>;
};

export type AccentTone = 'link' | 'success' | 'danger' | 'warning';
export type Tone = AccentTone | 'text' | 'quiet' | 'inverse';

export const GRADIENT_COLORS = ['#6A48FA', '#4527CF'] as const;
/** Darkens a surface that sits on the gradient. */
export const GRADIENT_OVERLAY = 'rgba(16, 12, 36, 0.26)';
export const CONFETTI_COLORS = ['#FF5C8A', '#FFC53D', '#2ED3A7', '#38A8FF', '#9B6BFF'];
export const SCRIM_COLOR = 'rgba(10, 7, 26, 0.6)';

export const LIGHT_PALETTE: Palette = {
  scheme: 'light',
  page: '#F7F6FD',
  wash: '#ECE8FE',
  card: '#FFFFFF',
  field: '#EFECFC',
  divider: '#E1DDF3',
  controlBorder: '#8680AB',
  upperDisc: 'rgba(106, 72, 250, 0.1)',
  lowerDisc: 'rgba(255, 92, 138, 0.08)',
  text: '#1B1538',
  quiet: '#5C5780',
  inverse: '#FFFFFF',
  link: '#5134E0',
  success: '#08705F',
  danger: '#B82358',
  warning: '#845400',
  tints: { link: '#ECE8FE', success: '#E1F1ED', danger: '#F9E5EC', warning: '#F6EEDD' },
};

export const DARK_PALETTE: Palette = {
  scheme: 'dark',
  page: '#100C24',
  wash: '#1A1440',
  card: '#1E1846',
  field: '#2A2358',
  divider: '#373069',
  controlBorder: '#7A72B3',
  upperDisc: 'rgba(106, 72, 250, 0.12)',
  lowerDisc: 'rgba(255, 92, 138, 0.07)',
  text: '#F4F2FF',
  quiet: '#B5B0D8',
  inverse: '#FFFFFF',
  link: '#B7A6FF',
  success: '#55DDBF',
  danger: '#FF92B4',
  warning: '#FFCB5C',
  tints: { link: '#312967', success: '#1F3A54', danger: '#3F2653', warning: '#3C3049' },
};
