import bold from 'pretendard/dist/web/static/woff2-subset/Pretendard-Bold.subset.woff2';
import regular from 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';
import semiBold from 'pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2';
import times from 'pretendard/dist/web/variable/woff2-dynamic-subset/PretendardVariable.subset.82.woff2';
import ellipsis from 'pretendard/dist/web/variable/woff2-dynamic-subset/PretendardVariable.subset.86.woff2';
import percent from 'pretendard/dist/web/variable/woff2-dynamic-subset/PretendardVariable.subset.87.woff2';
import plus from 'pretendard/dist/web/variable/woff2-dynamic-subset/PretendardVariable.subset.88.woff2';
import letters from 'pretendard/dist/web/variable/woff2-dynamic-subset/PretendardVariable.subset.91.woff2';

const ANY_WEIGHT = '45 920';
const HANGUL = 'U+3131-318E, U+AC00-D7A3';

// A browser fetches a face only when it shows a character in its range, so English costs a few small files.
const FACES = [
  [
    'PretendardLatin',
    letters,
    ANY_WEIGHT,
    'U+20-22, U+27-2A, U+2C-3B, U+3F, U+41-5D, U+61-7B, U+7D, U+A0, U+B7, U+2013-2014, U+201C-201D',
  ],
  ['PretendardLatin', plus, ANY_WEIGHT, 'U+26, U+2B, U+3E, U+40, U+7E'],
  ['PretendardLatin', percent, ANY_WEIGHT, 'U+23, U+25, U+5F'],
  ['PretendardLatin', ellipsis, ANY_WEIGHT, 'U+3C-3D, U+2026'],
  ['PretendardLatin', times, ANY_WEIGHT, 'U+D7, U+2192'],
  ['Pretendard', regular, '400', HANGUL],
  ['Pretendard', semiBold, '600', HANGUL],
  ['Pretendard', bold, '700', HANGUL],
];

for (const [family, url, weight, unicodeRange] of FACES) {
  document.fonts.add(new FontFace(family, `url(${url})`, { weight, unicodeRange, display: 'swap' }));
}

export const fontFamily = 'PretendardLatin, Pretendard, system-ui, sans-serif';
