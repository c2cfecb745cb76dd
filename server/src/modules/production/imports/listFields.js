import { MAX_MEMBER_KG, MAX_MEMBERS } from '#rules/production/inputs.js';

const split = (text) => text.split(',').map((word) => word.trim());

export const WEIGHT_UNITS = {
  kg: { factor: 1, spellings: split('kgs, kgf, kilogram, kilograms, 킬로그램') },
  t: { factor: 1000, spellings: split('ton, tons, tonne, tonnes, mt, 톤') },
  lb: { factor: 0.45359237, spellings: split('lbs, pound, pounds') },
};

const weight = { type: 'number', units: WEIGHT_UNITS, min: 0 };
const WEIGHT_WORDS = split('weight, wt, wgt, mass, net weight, gross weight');
const weightHeadings = (words) =>
  split(words).flatMap((word) => WEIGHT_WORDS.flatMap((noun) => [`${word} ${noun}`, `${noun} ${word}`]));

/** The columns of a member list. The first heading of each is the one that exports write. */
export const LIST_FIELDS = [
  {
    key: 'mark',
    type: 'text',
    required: true,
    headings:
      split(`Mark, assembly mark, assy mark, main mark, piece mark, member mark, shipping mark, ship mark,
      erection mark, mark no, mark number, assembly pos, assembly position, assembly no, assembly number, assy no,
      member no, member id, piece no, assembly, assy, part mark, marks, mk, 부재번호, 부재마크, 부재기호, 마크,
      제품번호, 조립번호, 부재 no, 부재명, 부호`),
    vagueHeadings: split('member, piece, pos, position, tag, part no, 부재, 품번'),
  },
  {
    key: 'quantity',
    type: 'integer',
    filled: true,
    min: 0,
    max: MAX_MEMBERS,
    headings:
      split(`Qty, quantity, total qty, total quantity, no off, pieces, pcs, no of pieces, number of pieces,
      count, qnty, quan, assy qty, assembly qty, 수량, 총수량, 부재수량, 개수, 갯수, 본수, ea`),
  },
  {
    key: 'drawingNo',
    type: 'text',
    headings: split(`Drawing No, drawing number, drawing, dwg no, dwg number, dwg, drg no, drg, shop drawing,
      drawing ref, 도면번호, 도번, 도면 no, 도면`),
  },
  {
    key: 'profile',
    type: 'text',
    headings: split(
      'Profile, section, section size, main profile, size, shape, 규격, 부재규격, 단면, 프로파일, 사이즈',
    ),
  },
  {
    key: 'unitWeight',
    ...weight,
    max: MAX_MEMBER_KG,
    headings: [
      'Unit Weight',
      ...weightHeadings('unit, each, ea, piece, per piece, per unit, pc, one, for one, single'),
      ...split('단중, 단위중량, 개당중량, 개별중량, 단품중량, 중량 단위, 중량 단중, 중량 개당, 개당무게'),
    ],
    vagueHeadings: [...WEIGHT_WORDS, ...split('assembly weight, assy weight, 무게')],
  },
  {
    key: 'totalWeight',
    ...weight,
    headings: [
      'Total Weight',
      ...weightHeadings('total, tot, ext, extended, all, for all, sum'),
      ...split('총중량, 합계중량, 중량합계, 중량계, 전체중량, 총무게'),
    ],
    vagueHeadings: ['중량', ...WEIGHT_WORDS],
  },
  {
    key: 'phase',
    type: 'text',
    headings: split(
      'Phase, zone, lot, sequence, phase no, lot no, zone no, 공구, 구역, 공구명, 절, 차수, 존, 로트',
    ),
  },
  {
    key: 'stage',
    type: 'choice',
    headings: split('Stage, status, production status, 단계, 공정, 상태, 진행상태, 공정단계, 진행단계, 현황'),
    options: {
      planned:
        split(`plan, not started, pending, open, waiting, to do, released, in progress, in fabrication, cut,
        계획, 예정, 대기, 미착수, 제작전, 제작중, 제작대기`),
      fabricated: split('fab, fabricating done, fabrication, made, welded, 제작, 제작완료, 용접완료'),
      painted: split('paint, painting, coated, galvanized, galvanised, 도장, 도장완료, 도금완료'),
      inspected: split('inspection, passed, qc passed, ready to ship, 검사, 검사완료, 검수완료'),
      shipped:
        split(`dispatched, despatched, delivered, on site, erected, 출하, 출하완료, 출고, 출고완료, 납품,
        납품완료, 설치완료`),
    },
  },
  {
    key: 'plannedShipDate',
    type: 'date',
    headings:
      split(`Planned Ship Date, planned shipping date, planned date, planned delivery date, planned ship,
      ship date, shipping date, delivery date, due date, required date, need by, target date, due, 출하예정일,
      출고예정일, 납품예정일, 출하계획일, 예정일, 납기일, 납기, 계획일, 출하일`),
  },
];
