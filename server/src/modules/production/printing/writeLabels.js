import QRCode from 'qrcode';
import { labelTextOf } from '#rules/production/labels.js';
import { kgText, MM, oneLine, writePdf } from './pdf.js';

// In millimetres. The sheets are the common 14-up A4 and 10-up Letter stock.
const SHEETS = {
  a4: { page: [210, 297], label: [99.1, 38.1], across: 2, down: 7, gap: 2.5 },
  letter: { page: [215.9, 279.4], label: [101.6, 50.8], across: 2, down: 5, gap: 4.8 },
  roll: { page: [100, 50], label: [100, 50], across: 1, down: 1, gap: 0 },
};
const PADDING = 4 * MM;
const MARK_SIZE = { largest: 28, smallest: 9 };

function drawCode(doc, text, x, y, side) {
  // Level Q still reads with a quarter of the code under paint or rust.
  const { modules } = QRCode.create(text, { errorCorrectionLevel: 'Q' });
  doc
    .save()
    .translate(x, y)
    .scale(side / modules.size);
  for (let row = 0; row < modules.size; row += 1) {
    for (let start = 0, column = 0; column <= modules.size; column += 1) {
      if (column < modules.size && modules.get(row, column)) continue;
      if (column > start) doc.rect(start, row, column - start, 1);
      start = column + 1;
    }
  }
  doc.fill('black').restore();
}

function drawLabel(doc, project, member, [x, y], [width, height]) {
  const side = height - 2 * PADDING;
  drawCode(doc, labelTextOf(member.id), x + PADDING, y + PADDING, side);

  const left = x + side + 2 * PADDING;
  const room = x + width - PADDING - left;
  const mark = oneLine(member.mark);
  const fitting = (room - 1) / doc.font('bold').fontSize(1).widthOfString(mark);
  const size = Math.max(MARK_SIZE.smallest, Math.min(MARK_SIZE.largest, fitting));
  doc.fontSize(size).text(mark, left, y + PADDING - 2, { width: room, height: 36, ellipsis: true });

  const joined = (...parts) => parts.filter(Boolean).join(' · ');
  const lines = [
    joined(
      member.pieceCount > 1 && `${member.pieceNo} / ${member.pieceCount}`,
      `${member.weightEstimated ? '≈ ' : ''}${kgText(member.weightKg)} kg`,
    ),
    member.profile,
    joined(member.drawingNo !== member.mark && member.drawingNo, member.phase),
    joined(project.code, project.name),
  ].filter(Boolean);
  const pitch = Math.min(17, (side - 34) / 4);
  doc.font('regular').fontSize(pitch * 0.72);
  lines.forEach((line, index) => {
    const top = y + height - PADDING - (lines.length - index) * pitch + 2;
    doc.text(oneLine(line), left, top, { width: room, height: pitch, ellipsis: true });
  });
}

export function writeLabels({ project, members, sheet }) {
  const { page, label, across, down, gap } = SHEETS[sheet];
  const points = (sizes) => sizes.map((mm) => mm * MM);
  const margins = [(page[0] - across * label[0] - (across - 1) * gap) / 2, (page[1] - down * label[1]) / 2];

  return writePdf(project.code, { size: points(page), margin: 0, autoFirstPage: false }, (doc) => {
    members.forEach((member, index) => {
      const place = index % (across * down);
      if (place === 0) doc.addPage();
      const corner = [
        margins[0] + (place % across) * (label[0] + gap),
        margins[1] + Math.floor(place / across) * label[1],
      ];
      drawLabel(doc, project, member, points(corner), points(label));
    });
  });
}
