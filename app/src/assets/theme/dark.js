import { lightTheme } from './light';

const tone = (text, tint, solid) => ({ text, tint, solid });

export const darkTheme = {
  ...lightTheme,
  dark: true,
  colors: {
    ...lightTheme.colors,
    accent: '#FF9A6B',
    activePill: '#4A2814',
    onActivePill: '#FFC9A3',
    page: '#0F1218',
    card: '#1A1F29',
    raised: '#39414F',
    field: '#252B37',
    track: '#252B37',
    border: '#2E3542',
    outline: '#8891A0',
    text: '#F3F4F6',
    muted: '#A7AFBC',
    danger: '#FCA5A5',
    strip: '#3B4454',
    backdrop: 'rgba(0, 0, 0, 0.6)',
  },
  gradients: { ...lightTheme.gradients, hero: ['#7C2D12', '#7C2D12', '#C2410C'] },
  tones: {
    neutral: tone('#D1D5DB', '#333A47', '#7D8696'),
    accent: tone('#FFC9A3', '#43240F', '#F16733'),
    info: tone('#A8CCFF', '#17304F', '#4A97E6'),
    success: tone('#8FE3B4', '#123726', '#1FAE7C'),
    warning: tone('#FBD96B', '#3F310C', '#E8B004'),
    danger: tone('#FCA5A5', '#4A1A1A', '#EF4444'),
    planned: tone('#D1D5DB', '#333A47', '#7D8696'),
    fabricated: tone('#A8CCFF', '#17304F', '#4A97E6'),
    painted: tone('#E2BDFB', '#3A1F4E', '#C276D6'),
    inspected: tone('#FBD96B', '#3F310C', '#E8B004'),
    shipped: tone('#8FE3B4', '#123726', '#1FAE7C'),
  },
  viewer: { skyTop: '#1A1F29', skyBottom: '#0F1218', selected: '#FF6A3D', context: '#4B5362' },
  shadows: {
    card: '0 1px 3px rgba(0, 0, 0, 0.3)',
    floating: '0 4px 14px rgba(0, 0, 0, 0.5)',
  },
};
