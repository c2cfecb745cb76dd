import bold from 'pretendard/dist/web/static/woff2-subset/Pretendard-Bold.subset.woff2';
import regular from 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';
import semiBold from 'pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2';
import latin from 'pretendard/dist/web/variable/woff2-dynamic-subset/PretendardVariable.subset.91.woff2';

// A browser fetches a face only when it needs a glyph from it, so English costs the one small Latin file.
const FACES = [
  ['PretendardLatin', latin, '45 920'],
  ['Pretendard', regular, '400'],
  ['Pretendard', semiBold, '600'],
  ['Pretendard', bold, '700'],
];

for (const [family, url, weight] of FACES) {
  const unicodeRange = family === 'Pretendard' ? 'U+3131-318E, U+AC00-D7A3' : 'U+0-30FF';
  document.fonts.add(new FontFace(family, `url(${url})`, { weight, unicodeRange, display: 'swap' }));
}

export const fontFamily = 'PretendardLatin, Pretendard, system-ui, sans-serif';
