export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F7F4EE',
  surface: '#FFFFFF',
  control: '#ECE8DF',
  /** The selected segment on a `control` track. */
  controlSelected: '#FFFFFF',
  border: '#E4DFD5',
  text: '#1B1F21',
  textMuted: '#5F6668',
  accent: '#0A6C64',
  onAccent: '#FFFFFF',
  accentSoft: '#DDEFEA',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerSoft: '#FBE6E2',
  warning: '#7D4E00',
  warningSoft: '#FCEBC6',
  scrim: '#14181A73',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0D1113',
  surface: '#171D20',
  control: '#222A2E',
  controlSelected: '#39454B',
  border: '#273034',
  text: '#EDEFEC',
  textMuted: '#98A3A6',
  accent: '#5FDCC8',
  onAccent: '#06211E',
  accentSoft: '#12332F',
  danger: '#FF9C91',
  onDanger: '#3A0A05',
  dangerSoft: '#3A1A17',
  warning: '#F5C566',
  warningSoft: '#382B0E',
  scrim: '#000000A6',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
