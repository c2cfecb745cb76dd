import { createHash } from 'node:crypto';
import { rowProblem } from '#platform/tables/remarks.js';
import { loginKeyOf } from '#rules/accounts/schemas.js';

const CAUSES = {
  id_repeated: ({ loginId, firstLine }) => `the ID ${loginId} is also on line ${firstLine}`,
  id_pending: ({ loginId }) => `${loginId} has a sign-up request waiting. Approve or reject it first`,
  other_company: ({ loginId }) => `${loginId} already belongs to someone of another company`,
  partner_access: () => 'a partner contact needs a partner company, and can have no other access',
};

/** Finds departments or companies by name, ignoring case, width, spaces and full stops, and collects the names that are new. */
function nameFinder(existing) {
  const keyOf = (name) =>
    name
      .normalize('NFKC')
      .toLowerCase()
      .replace(/\s|\.(?!\d)/g, '');
  const exact = new Set(existing.map(({ name }) => name));
  const names = new Map(existing.map(({ name }) => [keyOf(name), name]));
  const created = [];
  function find(name) {
    if (!name || exact.has(name)) return name ?? null;
    if (!names.has(keyOf(name))) {
      names.set(keyOf(name), name);
      created.push(name);
    }
    return names.get(keyOf(name));
  }
  return { find, created };
}

function faultOf(person, existing, firstLine) {
  if (firstLine) return 'id_repeated';
  if (existing?.status === 'pending') return 'id_pending';
  if (existing)
    return person.partnerCompany && person.partnerCompany !== existing.partnerCompanyName
      ? 'other_company'
      : undefined;
  return (person.preset === 'partner') !== Boolean(person.partnerCompany) ? 'partner_access' : undefined;
}

/**
 * What a list would do. It adds people, and updates the name, department and phone of those who are there;
 * it never changes anyone's roles, and an empty phone cell keeps the number.
 */
export function planStaff(rows, { users, departments, partnerCompanies }) {
  const byKey = new Map(users.map((user) => [user.loginKey, user]));
  const [department, company] = [nameFinder(departments), nameFinder(partnerCompanies)];
  const lines = new Map();
  const plan = { added: [], changed: [], unchanged: 0, problems: [] };

  for (const { line, values } of rows) {
    const loginKey = loginKeyOf(values.loginId);
    const existing = byKey.get(loginKey);
    const person = {
      loginKey,
      loginId: existing?.loginId ?? values.loginId,
      name: values.name,
      department: department.find(values.department),
      partnerCompany: company.find(values.partnerCompany),
      phone: values.phone ?? existing?.phone ?? '',
      preset: values.preset ?? (values.partnerCompany ? 'partner' : 'employee'),
      formerName: existing?.name ?? null,
    };
    const params = { loginId: values.loginId, firstLine: lines.get(loginKey) };
    const fault = faultOf(person, existing, params.firstLine);
    if (!params.firstLine) lines.set(loginKey, line);

    if (fault) plan.problems.push(rowProblem(line, fault, params, CAUSES[fault](params)));
    else if (!existing) plan.added.push(person);
    else if (
      person.name !== existing.name ||
      person.phone !== existing.phone ||
      person.department !== existing.departmentName
    ) {
      plan.changed.push(person);
    } else plan.unchanged += 1;
  }

  const whole = { ...plan, newDepartments: department.created, newPartnerCompanies: company.created };
  return { ...whole, digest: createHash('sha256').update(JSON.stringify(whole)).digest('base64url') };
}
