export type Tone = 'neutral' | 'positive' | 'negative' | 'warning';

export interface ToneColors {
  /** For bars, rings and charts; never for text. */
  solid: string;
  tint: string;
  /** Readable on `tint` and on every surface of the palette. */
  text: string;
}

export interface Palette {
  isDark: boolean;
  background: string;
  card: string;
  field: string;
  sheet: string;
  scrim: string;
  border: string;
  text: string;
  mutedText: string;
  accent: string;
  onAccent: string;
  tones: Record<Tone, ToneColors>;
}

const GREEN = '#62C268';
const RED = '#E53131';
const AMBER = '#F2B233';
const ON_GREEN = '#06210A';

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: '#FFFFFF',
  card: '#F6F6F6',
  field: '#F1F1F1',
  sheet: '#FFFFFF',
  scrim: '#00000073',
  border: '#E0E0E0',
  text: '#111111',
  mutedText: '#5C5C5C',
  accent: GREEN,
  onAccent: ON_GREEN,
  tones: {
    neutral: { solid: '#B8B8B8', tint: '#E8E8E8', text: '#474747' },
    positive: { solid: GREEN, tint: '#E2F4E3', text: '#1B6B27' },
    negative: { solid: RED, tint: '#FDE8E8', text: '#B71C1C' },
    warning: { solid: AMBER, tint: '#FFF1CF', text: '#754800' },
  },
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  background: '#000000',
  card: '#1C1C1C',
  field: '#222222',
  sheet: '#1C1C1C',
  scrim: '#000000B3',
  border: '#333333',
  text: '#FFFFFF',
  mutedText: '#ABABAB',
  accent: GREEN,
  onAccent: ON_GREEN,
  tones: {
    neutral: { solid: '#5A5A5A', tint: '#2E2E2E', text: '#D0D0D0' },
    positive: { solid: GREEN, tint: '#15301A', text: '#7BD481' },
    negative: { solid: RED, tint: '#3D1616', text: '#FF8A8A' },
    warning: { solid: AMBER, tint: '#362908', text: '#F5C661' },
  },
};
