-- Every request reads this. As a join it cost an employee a look at each of their projects, for nothing.
create or replace view project_people as
  select access.user_id, access.project_id
  from project_access access
  join users on users.id = access.user_id
  where users.kind = 'employee' or users.partner_company_id = any (
    (select partner_company_ids from projects where id = access.project_id)::uuid[]);

-- The same rows as before, with the parts of the key beside it. A search by those parts reads one branch,
-- where a search by the key has to make every key of every person.
create or replace view audience_people as
  with broad as not materialized (
    select users.id as user_id, users.partner_company_id, base.*
    from users,
    lateral (
      select 'all', null::uuid
      union all select kind || 's', null
      union all select 'department', department_id where kind = 'employee'
    ) base (audience, department_id)
    where status = 'active')
  select user_id, audience_key(audience, department_id, project_id, partner_company_id),
    audience, department_id, project_id, partner_company_id
  from (
    select user_id, audience, department_id, null::uuid, null::uuid from broad
    union all
    select user_id, audience, department_id, null, partner_company_id from broad where partner_company_id is not null
    union all
    select user_id, audience, department_id, project_id, null from broad join project_people using (user_id)
  ) narrowed (user_id, audience, department_id, project_id, partner_company_id);
