import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export const MM = 72 / 25.4;
export const MUTED = '#444444';

const fontFile = (weight) =>
  createRequire(import.meta.url).resolve(`pretendard/dist/public/static/Pretendard-${weight}.otf`);

const numbers = new Intl.NumberFormat('en', { minimumFractionDigits: 1, maximumFractionDigits: 1 });
export const kgText = (kg) => numbers.format(kg);

/** The bytes of what `draw(doc)` draws, with the fonts 'regular' and 'bold', which cover Korean. */
export function writePdf(title, options, draw) {
  const doc = new PDFDocument({ ...options, font: fontFile('Regular'), info: { Title: title } });
  doc.registerFont('regular', fontFile('Regular')).registerFont('bold', fontFile('Bold'));
  draw(doc);
  doc.end();
  return buffer(doc);
}

export const oneLine = (text) => String(text ?? '').replace(/\s+/g, ' ');
