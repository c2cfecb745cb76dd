import { unscannedOf } from '#rules/production/departure.js';
import { weightOf } from '#rules/production/figures.js';
import { hasLeft } from '#rules/production/loading.js';
import { groupsOf } from '#rules/production/steps.js';
import { NOTE_TEXTS } from './noteTexts.js';
import { kgText, MUTED, oneLine, writePdf } from './pdf.js';

const [MARGIN, WIDTH, BOTTOM] = [42, 511, 785];
const COLUMNS = [125, 125, 95, 36, 60, 70];
const FIRST_NUMBER = 3;
const CELL = 4;
const SIGNATURE_HEIGHT = 74;

const rule = (doc, color) =>
  doc
    .moveTo(MARGIN, doc.y)
    .lineTo(MARGIN + WIDTH, doc.y)
    .lineWidth(0.5)
    .stroke(color);

/** A row that would not fit starts a new page, under the `heading` again. */
function drawRow(doc, cells, { font = 'regular', heading } = {}) {
  const boxes = COLUMNS.map((width, at) => ({
    width: width - 2 * CELL,
    align: at < FIRST_NUMBER ? 'left' : 'right',
  }));
  const texts = cells.map(oneLine);
  doc.font(font).fontSize(9.5);
  const height = Math.max(...texts.map((text, at) => doc.heightOfString(text, boxes[at]))) + 2 * CELL;
  if (doc.y + height > BOTTOM) drawRow(doc.addPage(), heading, { font: 'bold' });

  const top = doc.y;
  let left = MARGIN;
  texts.forEach((text, at) => {
    doc.font(font).text(text, left + CELL, top + CELL, boxes[at]);
    left += COLUMNS[at];
  });
  doc.y = top + height;
  rule(doc, font === 'bold' ? 'black' : '#BBBBBB');
}

function drawFacts(doc, names, values) {
  for (const start of [0, 3]) {
    const top = doc.y + 14;
    const ends = [0, 1, 2].map((column) => {
      const [left, box] = [MARGIN + (column * WIDTH) / 3, { width: WIDTH / 3 - 10 }];
      doc
        .font('regular')
        .fontSize(8.5)
        .fillColor(MUTED)
        .text(names[start + column], left, top, box);
      return doc
        .font('bold')
        .fontSize(11)
        .fillColor('black')
        .text(oneLine(values[start + column] || '–'), box).y;
    });
    doc.y = Math.max(...ends);
  }
  doc.y += 18;
}

function drawSignatures(doc, texts) {
  if (doc.y + 24 + SIGNATURE_HEIGHT > BOTTOM) doc.addPage();
  const [top, width] = [doc.y + 24, (WIDTH - 20) / 3];
  texts.signatures.forEach((name, at) => {
    const left = MARGIN + at * (width + 10);
    doc.rect(left, top, width, SIGNATURE_HEIGHT).stroke('black');
    doc
      .font('bold')
      .fontSize(9.5)
      .fillColor('black')
      .text(name, left + 8, top + 7);
    doc
      .font('regular')
      .fontSize(8)
      .fillColor(MUTED)
      .text(texts.sign, left + 8, top + SIGNATURE_HEIGHT - 16);
  });
}

function rowOf(pieces, texts) {
  const { mark, profile, drawingNo, weightKg, weightEstimated, held } = pieces[0];
  const weights = [weightKg, weightOf(pieces)].map((kg) => (weightEstimated ? '≈ ' : '') + kgText(kg));
  return [held ? `${mark} (${texts.held})` : mark, profile, drawingNo, pieces.length, ...weights];
}

/** The driver takes it before the departure is recorded, so once scanning has begun it lists what is scanned. */
export function writeDeliveryNote({ companyName, project, shipment, members, language }) {
  const texts = NOTE_TEXTS[language];
  const unscanned = new Set(hasLeft(shipment) ? [] : unscannedOf(members));
  const aboard = members.filter((member) => !unscanned.has(member));
  const totalKg = kgText(weightOf(aboard));
  const name = `${project.code} · ${texts.load(shipment.loadNo)}`;

  return writePdf(
    name,
    { size: 'A4', margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: 0 }, bufferPages: true },
    (doc) => {
      doc.fontSize(11).text(oneLine(companyName));
      doc
        .font('bold')
        .fontSize(24)
        .text(`${texts.title} · ${texts.load(shipment.loadNo)}`);
      const { destination, date, truckNo } = shipment;
      drawFacts(doc, texts.facts, [
        `${project.code} · ${project.name}`,
        project.client,
        destination,
        date,
        truckNo,
        `${totalKg} kg`,
      ]);

      const heading = texts.columns;
      drawRow(doc, heading, { font: 'bold' });
      for (const pieces of groupsOf(aboard, (member) => JSON.stringify(rowOf([member], texts)))) {
        drawRow(doc, rowOf(pieces, texts), { heading });
      }
      drawRow(doc, [texts.total, '', '', aboard.length, '', totalKg], { font: 'bold', heading });

      const notes = [
        unscanned.size > 0 && texts.unscanned(unscanned.size),
        aboard.some((member) => member.weightEstimated) && texts.estimated,
      ];
      for (const note of notes.filter(Boolean))
        doc
          .font('regular')
          .fontSize(8.5)
          .text(note, MARGIN, doc.y + 4);
      drawSignatures(doc, texts);

      const { count } = doc.bufferedPageRange();
      for (let page = 0; page < count; page += 1) {
        doc.switchToPage(page);
        doc.text(`${oneLine(name)} · ${page + 1} / ${count}`, MARGIN, BOTTOM + 30, {
          width: WIDTH,
          align: 'right',
        });
      }
    },
  );
}
