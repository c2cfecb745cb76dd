import { fontFamily } from '../fonts/family';

const face = (fontSize, lineHeight, fontWeight) => ({ fontFamily, fontSize, lineHeight, fontWeight });

export const metrics = {
  fontFamily,
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { sm: 8, md: 12, lg: 16, xl: 28, pill: 999 },
  size: { target: 44, control: 48, readable: 760, narrow: 440, wideWindow: 900 },
  // Text grows with the system's setting up to this many times its size.
  largestText: 2,
  // True in the themes for large text, where parts that stand side by side are stacked.
  largeText: false,
  type: {
    display: face(30, 36, '700'),
    figure: face(22, 28, '700'),
    title: face(20, 26, '700'),
    heading: face(17, 22, '700'),
    strong: face(15, 21, '700'),
    body: face(15, 22, '400'),
    input: { fontFamily, fontSize: 16, fontWeight: '400' },
    label: face(14, 19, '600'),
    caption: face(13, 18, '400'),
    small: face(12, 16, '600'),
  },
};
