import i18next from 'i18next';
import { formatKg, joinParts } from '../../helpers/format';

/** "B-204 · 2 of 6", or just the mark when it is the only piece. */
export const pieceName = ({ mark, pieceNo, pieceCount }) =>
  joinParts(mark, pieceCount > 1 && i18next.t('members.pieceOf', { pieceNo, pieceCount }));

export const weightText = ({ weightKg, weightEstimated }) =>
  `${weightEstimated ? '≈ ' : ''}${formatKg(weightKg)}`;

// A line must not break inside "SD-B001" or "297 kg". U+2060 joins without showing.
const unbroken = (text) => text?.replaceAll('-', '-\u2060').replaceAll(' ', '\u00A0');

/** Profile, weight and drawing. A drawing named after the mark says nothing new. */
export const memberFacts = (member) =>
  joinParts(
    member.profile,
    unbroken(weightText(member)),
    member.drawingNo !== member.mark && unbroken(member.drawingNo),
  );

/** Models number their phases; lists often name them. */
export function phaseName(phase) {
  if (phase == null) return i18next.t('members.noPhase');
  return /^\d+$/.test(phase) ? i18next.t('members.phaseNumber', { phase }) : phase;
}

/** One member by name, or several by number. */
export const someMembers = (members) =>
  members.length === 1 ? pieceName(members[0]) : i18next.t('members.count', { count: members.length });

/** A load planned with no signal has no number until the server has it. */
export const loadName = (loadNo) =>
  loadNo ? i18next.t('members.load', { loadNo }) : i18next.t('members.newLoad');
