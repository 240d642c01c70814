export interface ColorTokens {
  scheme: 'light' | 'dark';
  page: string;
  card: string;
  tile: string;
  divider: string;
  inputBorder: string;
  heading: string;
  text: string;
  secondaryText: string;
  link: string;
  button: string;
  dangerButton: string;
  /** Text on button, dangerButton, the drawer and the sky. */
  onFill: string;
  accent: string;
  onAccent: string;
  clear: string;
  clearTint: string;
  marginal: string;
  marginalTint: string;
  blocked: string;
  blockedTint: string;
  drawer: string;
  drawerInset: string;
  drawerActiveRow: string;
  toast: string;
  scrim: string;
  shadow: string;
}

const SHARED_TOKENS = {
  button: '#0066D6',
  dangerButton: '#C62828',
  onFill: '#FFFFFF',
  accent: '#F0A030',
  onAccent: '#1A2639',
  drawer: '#4C5D6B',
  drawerInset: '#42515E',
  drawerActiveRow: '#63727F',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export const LIGHT_TOKENS: ColorTokens = {
  ...SHARED_TOKENS,
  scheme: 'light',
  page: '#C1E0EC',
  card: '#FFFFFF',
  tile: '#E9F4FB',
  divider: '#DCE5EB',
  inputBorder: '#8497A6',
  heading: '#004080',
  text: '#1A2639',
  secondaryText: '#4C5D6B',
  link: '#005BC0',
  clear: '#1B7A3D',
  clearTint: '#E3F6E8',
  marginal: '#8A5A00',
  marginalTint: '#FFF1CF',
  blocked: '#C62828',
  blockedTint: '#FDECEA',
  toast: '#1A2639',
  shadow: 'rgba(6, 43, 92, 0.16)',
};

export const DARK_TOKENS: ColorTokens = {
  ...SHARED_TOKENS,
  scheme: 'dark',
  page: '#1A1A1A',
  card: '#2D2D2D',
  tile: '#383F47',
  divider: '#454B52',
  inputBorder: '#7F8B96',
  heading: '#FFFFFF',
  text: '#FFFFFF',
  secondaryText: '#C3CCD4',
  link: '#6DB6FF',
  clear: '#4ADE80',
  clearTint: '#1C3B29',
  marginal: '#FBBF24',
  marginalTint: '#43360F',
  blocked: '#FF7A70',
  blockedTint: '#452220',
  toast: '#4C5D6B',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

/** The handoff is light in both color schemes. */
export const PAPER_TOKENS = LIGHT_TOKENS;

export type ColorName = Exclude<keyof ColorTokens, 'scheme'>;
