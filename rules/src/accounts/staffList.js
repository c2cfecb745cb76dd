import { z } from 'zod';
import { id } from '../common/fields.js';
import { remarkSchema, rowProblemSchema, tableChoicesSchema, tableLayoutSchema } from '../common/tables.js';

export const MAX_STAFF_ROWS = 10_000;

/** The columns of a staff list, with the headings that people give them. */
export const STAFF_FIELDS = [
  {
    key: 'loginId',
    type: 'text',
    required: true,
    longest: 64,
    headings: [
      'ID',
      'Login ID',
      'Employee ID',
      'Employee No',
      'Employee number',
      'Staff ID',
      'Staff No',
      '사번',
      '사원번호',
      '아이디',
    ],
  },
  {
    key: 'name',
    type: 'text',
    required: true,
    longest: 100,
    headings: ['Name', 'Full name', 'Employee name', '이름', '성명', '사원명'],
  },
  {
    key: 'department',
    type: 'text',
    required: true,
    longest: 100,
    headings: ['Department', 'Dept', 'Team', '부서', '부서명', '소속', '팀'],
  },
  // Not "Company": in a staff export that column holds the employer's own name.
  {
    key: 'partnerCompany',
    type: 'text',
    longest: 100,
    headings: ['Partner company', 'Partner', 'Subcontractor', '협력사', '협력업체', '협력사명'],
  },
  {
    key: 'phone',
    type: 'text',
    longest: 40,
    headings: [
      'Phone',
      'Work phone',
      'Mobile',
      'Telephone',
      'Tel',
      '전화',
      '전화번호',
      '연락처',
      '휴대폰',
      '휴대전화',
    ],
  },
  {
    key: 'preset',
    type: 'choice',
    headings: ['Access', 'Preset', 'User type', '권한', '사용자 유형'],
    options: {
      employee: ['직원', '일반 직원'],
      approver: ['결재자'],
      field: ['QC', 'Field and QC', 'Field/QC', '현장', '현장·품질'],
      partner: ['Partner contact', '협력사', '협력사 담당자'],
      departmentAdmin: ['Department admin', '부서 관리자'],
    },
  },
];

export const staffFileInput = z.object({ fileKey: id, choices: tableChoicesSchema.default({}) });

export const staffImportInput = staffFileInput.extend({
  digest: z
    .string()
    .max(100)
    .describe('From the preview; the import is refused if it would now do otherwise'),
  projectIds: z.array(id).max(100).default([]).describe('Given to the people who are added'),
});

export const staffSummarySchema = z.object({ added: z.int(), changed: z.int(), unchanged: z.int() });

export const staffPreviewSchema = z.object({
  digest: z.string(),
  summary: staffSummarySchema,
  people: z
    .array(
      z.object({
        loginId: z.string(),
        name: z.string(),
        department: z.string(),
        partnerCompany: z.string().nullable(),
        preset: z.string(),
        formerName: z
          .string()
          .nullable()
          .describe('Set for a person who is changed, null for one who is added'),
      }),
    )
    .describe('The first of those changed, then of those added'),
  newDepartments: z.array(z.string()),
  newPartnerCompanies: z.array(z.string()),
  layout: tableLayoutSchema,
  warnings: z.array(remarkSchema),
  problems: z.array(rowProblemSchema),
  problemCount: z.int(),
});
