create table projects (
  id uuid primary key default gen_random_uuid(),
  code text not null,
  name text not null,
  client text not null,
  partner_company_ids uuid[] not null default '{}',
  created_at timestamptz not null default request_time()
);
create unique index on projects (lower(code));

create table project_access (
  user_id uuid not null references users on delete cascade,
  project_id uuid not null references projects,
  primary key (user_id, project_id)
);
create index on project_access (project_id);

-- Who may open which project. Not granted to portal_app, which reaches it through the functions below.
create view project_people as
  select access.user_id, access.project_id
  from project_access access
  join users on users.id = access.user_id
  join projects on projects.id = access.project_id
  where users.kind = 'employee' or users.partner_company_id = any (projects.partner_company_ids);

-- Names the person for the policies of this transaction. Null if they are not active or were signed out.
create function begin_request(person uuid, session uuid, at timestamptz) returns json
language plpgsql security definer set search_path = public as $$
declare
  me users;
  project_ids uuid[];
begin
  select * into me from users
  where id = person and status = 'active'
    and (session is null or exists (select from sessions where id = session and user_id = person));
  if not found then
    return null;
  end if;
  project_ids := array(select project_id from project_people where user_id = person order by 1);
  perform set_clock(at),
    set_config('portal.user_id', me.id::text, true),
    set_config('portal.kind', me.kind, true),
    set_config('portal.roles', me.roles::text, true),
    set_config('portal.projects', project_ids::text, true);
  return json_build_object(
    'id', me.id, 'name', me.name, 'kind', me.kind, 'roles', me.roles, 'projectIds', project_ids,
    'departmentId', me.department_id, 'partnerCompanyId', me.partner_company_id,
    'timeZone', (select time_zone from company));
end $$;
revoke execute on function begin_request from public;

alter table projects enable row level security;
alter table project_access enable row level security;
grant select, update on projects to portal_app;
grant select, insert, delete on project_access to portal_app;

create policy mine on projects using (id = any (array(select my_projects())));
create policy read on project_access for select using (exists (select from users where id = user_id));
create policy manage on project_access using (
  (select has_role('company.admin'))
  or (project_id = any (array(select my_projects()))
      and exists (select from users
                  where id = user_id and department_id = any (array(select administered_departments())))));

-- An audience as one indexable value. Store it as a generated column, and read it under the policy
-- audience_key = any (array(select my_audiences())).
create function audience_key(audience text, department uuid, project uuid, partner_company uuid) returns text
language sql immutable
  return audience || '/' || coalesce(department::text, '') || '/' || coalesce(project::text, '')
    || '/' || coalesce(partner_company::text, '');

create view audience_people as
  select users.id as user_id,
    audience_key(base.audience, base.department_id, narrowed.project_id, narrowed.partner_company_id)
  from users,
  lateral (
    select 'all', null::uuid
    union all select kind || 's', null
    union all select 'department', department_id where kind = 'employee'
  ) base (audience, department_id),
  lateral (
    select null::uuid, null::uuid
    union all select null, partner_company_id where kind = 'partner'
    union all select project_id, null from project_people where user_id = users.id
  ) narrowed (project_id, partner_company_id)
  where status = 'active';

create function my_audiences() returns setof text
language plpgsql stable security definer set search_path = public as $$
begin
  return query select audience_key from audience_people where user_id = my_id();
end $$;
