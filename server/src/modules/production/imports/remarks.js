import { rowProblem } from '#platform/tables/remarks.js';

const figure = (number) => number.toLocaleString('en', { maximumFractionDigits: 2 });

const MESSAGES = {
  'weights-missing': ({ count }) =>
    `${figure(count)} pieces have no weight in the list. New ones count as 0 kg.`,
  'weight-per-piece': ({ column }) =>
    `"${column}" is read as the weight of one piece, and not of the whole row.`,
  'weight-per-row': ({ column }) =>
    `"${column}" is read as the weight of the whole row, and not of one piece.`,
  'quantity-assumed': () => 'The list has no quantity column, so each row is one piece.',
  'total-differs': ({ stated, found }) =>
    `The list's own total is ${figure(stated)}, but its rows add up to ${figure(found)}.`,
  'stages-ignored': ({ count }) =>
    `${figure(count)} members keep the stage that they have here, and not the one in the list.`,
  'similar-marks': ({ pairs }) =>
    `Some new marks look like existing ones, and are added beside them: ${pairs.join(', ')}.`,
  'repeats-new': ({ count }) =>
    `${figure(count)} pieces have a mark that the project has in another place or phase. They are added as more pieces.`,
  'repeats-same': ({ count }) =>
    `${figure(count)} pieces have a mark that the project has in another place or phase. They are taken as the same pieces.`,
  weights_disagree: ({ quantity, unit, total }) =>
    `${quantity} × ${figure(unit)} kg is not the total of ${figure(total)} kg. Correct it, or use only one weight column`,
  piece_too_heavy: ({ limit }) => `a piece weighs more than the limit of ${figure(limit)} kg`,
};

export const importWarning = (code, params = {}) => ({ code, params, message: MESSAGES[code](params) });
export const listProblem = (line, code, params) => rowProblem(line, code, params, MESSAGES[code](params));
