import { metrics } from './metrics';

const tone = (text, tint, solid) => ({ text, tint, solid });

export const lightTheme = {
  ...metrics,
  dark: false,
  colors: {
    brand: '#F16733',
    accent: '#C2410C',
    button: '#C2410C',
    onButton: '#FFFFFF',
    activePill: '#FFDFBF',
    onActivePill: '#9A3412',
    page: '#F5F6FA',
    card: '#FFFFFF',
    raised: '#FFFFFF',
    field: '#F3F4F6',
    track: '#E8EAEF',
    border: '#E5E7EB',
    outline: '#7C8594',
    text: '#111827',
    muted: '#5B6472',
    danger: '#B91C1C',
    badge: '#DC2626',
    strip: '#374151',
    onStrip: '#FFFFFF',
    stripAction: '#FFDFBF',
    backdrop: 'rgba(17, 24, 39, 0.45)',
    codeInk: '#000000',
    codePaper: '#FFFFFF',
    transparent: 'transparent',
  },
  gradients: { hero: ['#B8380A', '#B8380A', '#F16733'], mark: ['#F16733', '#C2410C'] },
  // `text` on `tint` for pills; `solid` for dots, bars, charts and the 3D model.
  tones: {
    neutral: tone('#4B5563', '#E5E7EB', '#AEB5C0'),
    accent: tone('#9A3412', '#FFEAD5', '#F16733'),
    info: tone('#1D4ED8', '#DBEAFE', '#2F7FD1'),
    success: tone('#166534', '#DCFCE7', '#0E8A5F'),
    warning: tone('#854D0E', '#FEF3C7', '#E8B004'),
    danger: tone('#B91C1C', '#FEE2E2', '#DC2626'),
    planned: tone('#4B5563', '#E5E7EB', '#AEB5C0'),
    fabricated: tone('#1D4ED8', '#DBEAFE', '#2F7FD1'),
    painted: tone('#7E22CE', '#F3E8FF', '#B45FC9'),
    inspected: tone('#854D0E', '#FEF3C7', '#E8B004'),
    shipped: tone('#166534', '#DCFCE7', '#0E8A5F'),
  },
  viewer: { skyTop: '#F8FAFC', skyBottom: '#DFE5EC', selected: '#F0461B', context: '#C9CED6' },
  shadows: {
    card: '0 1px 3px rgba(17, 24, 39, 0.05)',
    floating: '0 4px 14px rgba(17, 24, 39, 0.16)',
  },
};
