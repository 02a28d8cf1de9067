export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  border: '#E2E8F0',
  tint: '#EAF0FF',
  tintBorder: '#C9D7FB',
  text: '#111827',
  muted: '#566579',
  primary: '#3D62D9',
  onPrimary: '#FFFFFF',
  accent: '#3557C9',
  success: '#15703A',
  successTint: '#DCFCE7',
  warning: '#8A5300',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEECEC',
  switchTrack: '#8492A6',
  backdrop: 'rgba(8, 19, 32, 0.45)',
  shadow: 'rgba(15, 23, 42, 0.14)',
  /** Behind a photo that fills the screen. */
  photoBackground: '#000000',
  /** Behind a receipt or a report page, which are paper in both schemes. */
  paper: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...lightColors,
  background: '#081320',
  card: '#102334',
  inset: '#172F45',
  border: '#294157',
  tint: '#14304F',
  tintBorder: '#27507F',
  text: '#F3F7FC',
  muted: '#9FB1C5',
  primary: '#2D6AF4',
  accent: '#71C7F2',
  success: '#4ADE80',
  successTint: '#0F3327',
  warning: '#EAC77E',
  warningTint: '#382F20',
  danger: '#FF959C',
  dangerTint: '#40252D',
  switchTrack: '#5B7187',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'muted';

/** The background for text and icons in the colour of the same name as the tone. */
export const TONE_BACKGROUNDS: Record<Tone, ColorName> = {
  accent: 'tint',
  success: 'successTint',
  warning: 'warningTint',
  danger: 'dangerTint',
  muted: 'inset',
};
