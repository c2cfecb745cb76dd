/** What a person may do, which decides the tabs and buttons they see. The server checks again. */
export function abilitiesOf(user) {
  const has = (role) => user?.roles.includes(role) ?? false;
  const fieldEmployee = user?.kind === 'employee' && has('field.write');
  return {
    viewProduction: has('production.view'),
    manageProduction: has('production.manage'),
    writeField: has('field.write'),
    liftHolds: fieldEmployee,
    runShipments: fieldEmployee || has('production.manage'),
    useApprovals: has('approval.use') || has('approval.admin'),
    approve: has('approval.admin'),
    postNotices: has('notice.post'),
    reviewSignups: has('signup.review'),
    administer: has('company.admin'),
  };
}
