/** Ink that is readable on its fill, and on cards and the ground as well. */
export interface Tint {
  ink: string;
  fill: string;
}

export type Tone = 'accent' | 'info' | 'success' | 'warning' | 'danger' | 'neutral';
export type TabName = 'search' | 'timeline' | 'talks' | 'offers' | 'myPage';
export type Scheme = 'light' | 'dark';

export interface Colors {
  ground: string;
  card: string;
  inset: string;
  line: string;
  /** The outline of an input, which has to be seen to be found. */
  outline: string;
  text: string;
  quiet: string;
  accent: string;
  softAccent: string;
  onAccent: string;
  danger: string;
  onDanger: string;
  star: string;
  /** The top of the gradient behind the welcome card. */
  welcome: string;
  /** Dims a screen under a sheet or dialog. */
  scrim: string;
  shadow: string;
  tones: Record<Tone, Tint>;
  tabs: Record<TabName, Tint>;
}

const light: Colors = {
  ground: '#F4F9F6',
  card: '#FFFFFF',
  inset: '#F8FAFC',
  line: '#E4E7EC',
  outline: '#858F9F',
  text: '#1E2B24',
  quiet: '#667085',
  accent: '#1F7A4C',
  softAccent: '#EAF6EF',
  onAccent: '#FFFFFF',
  danger: '#B42318',
  onDanger: '#FFFFFF',
  star: '#CA7A04',
  welcome: '#E6F6EE',
  scrim: 'rgba(15, 23, 32, 0.5)',
  shadow: 'rgba(16, 24, 40, 0.06)',
  tones: {
    accent: { ink: '#1F7A4C', fill: '#EAF6EF' },
    info: { ink: '#3448C5', fill: '#EEF2FF' },
    success: { ink: '#067647', fill: '#ECFDF3' },
    warning: { ink: '#B54708', fill: '#FFF7ED' },
    danger: { ink: '#B42318', fill: '#FEF3F2' },
    neutral: { ink: '#344054', fill: '#F2F4F7' },
  },
  tabs: {
    search: { ink: '#15803D', fill: '#EAFBF1' },
    timeline: { ink: '#1D4ED8', fill: '#EAF2FF' },
    talks: { ink: '#0F766E', fill: '#E6FAF8' },
    offers: { ink: '#854D0E', fill: '#FFF7CC' },
    myPage: { ink: '#C2410C', fill: '#FFF0E4' },
  },
};

const dark: Colors = {
  ground: '#0F1720',
  card: '#16212B',
  inset: '#111A22',
  line: '#2D3A46',
  outline: '#62717F',
  text: '#F3F7FB',
  quiet: '#A6B0BB',
  accent: '#63D297',
  softAccent: '#123323',
  onAccent: '#08120D',
  danger: '#F97066',
  onDanger: '#08120D',
  star: '#FDB022',
  welcome: '#123323',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.25)',
  tones: {
    accent: { ink: '#63D297', fill: '#123323' },
    info: { ink: '#A4BCFD', fill: '#1C2649' },
    success: { ink: '#75E0A7', fill: '#0F3324' },
    warning: { ink: '#FEC84B', fill: '#3A2A0E' },
    danger: { ink: '#FDA29B', fill: '#3E1B1A' },
    neutral: { ink: '#D0D5DD', fill: '#25313D' },
  },
  tabs: {
    search: { ink: '#6EE7A0', fill: '#12351F' },
    timeline: { ink: '#93C5FD', fill: '#172B4D' },
    talks: { ink: '#5EEAD4', fill: '#103634' },
    offers: { ink: '#FDE047', fill: '#38300D' },
    myPage: { ink: '#FDBA74', fill: '#3F2411' },
  },
};

export const palettes: Record<Scheme, Colors> = { light, dark };
