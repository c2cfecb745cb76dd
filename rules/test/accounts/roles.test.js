import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  grantableRoles,
  presetOf,
  PRESETS,
  presetsFor,
  resetObstacle,
  ROLES,
  SENIOR_ROLES,
} from '../../src/accounts/roles.js';
import { KINDS, loginKeyOf, signupInput } from '../../src/accounts/schemas.js';

const check = (...property) => fc.assert(fc.property(...property), { seed: 6 });
const roleSets = fc.shuffledSubarray(ROLES);

test('a department admin can grant every preset, and each is recognised in any order', () => {
  for (const kind of KINDS) {
    const grantable = grantableRoles({ roles: ['signup.review'] }, kind);
    for (const name of presetsFor(kind)) {
      assert.ok(PRESETS[name].every((role) => grantable.includes(role)));
      assert.equal(presetOf({ kind, roles: PRESETS[name].toReversed() }), name);
    }
  }
});

test('only a company admin grants that role, or resets someone who decides for others', () => {
  check(roleSets, roleSets, fc.constantFrom(...SENIOR_ROLES), (own, theirs, senior) => {
    const actor = { id: 'a', roles: own };
    const isAdmin = own.includes('company.admin');
    assert.equal(grantableRoles(actor, 'employee').includes('company.admin'), isAdmin);
    assert.equal(resetObstacle(actor, { id: 'b', roles: [...theirs, senior] }) === undefined, isAdmin);
  });
});

test('an ID is the same in any letter case, width or padding, and is never its own password', () => {
  const fullWidth = (text) =>
    text.replace(/[!-~]/g, (letter) => String.fromCodePoint(letter.codePointAt(0) + 0xfee0));
  const person = {
    name: 'A',
    kind: 'employee',
    departmentId: crypto.randomUUID(),
    phone: '1',
    reason: 'Work',
  };
  check(fc.stringMatching(/^[a-z0-9가-힣-]{8,20}$/), (loginId) => {
    assert.equal(loginKeyOf(` ${fullWidth(loginId.toUpperCase()).normalize('NFD')} `), loginId);
    assert.ok(signupInput.safeParse({ ...person, loginId, password: 'unrelated words' }).success);
    assert.ok(!signupInput.safeParse({ ...person, loginId, password: loginId.toUpperCase() }).success);
  });
});
