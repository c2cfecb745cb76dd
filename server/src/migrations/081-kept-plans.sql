-- A SQL function that cannot be inlined is parsed and planned again in every statement that calls it.
-- PL/pgSQL keeps its plans.
create or replace function my_projects() returns setof uuid language plpgsql stable as $$
declare
  project uuid;
begin
  foreach project in array coalesce(request_setting('portal.projects')::uuid[], '{}') loop
    return next project;
  end loop;
end $$;

create or replace function administered_departments() returns setof uuid
language plpgsql stable security definer set search_path = public as $$
begin
  return query
    select id from departments
    where has_role('company.admin')
       or (has_role('signup.review') and id in (select department_id from department_admins where user_id = my_id()));
end $$;

create or replace function add_to(totals jsonb, amounts jsonb) returns jsonb language plpgsql immutable as $$
begin
  return (select jsonb_object_agg(key, trim_scale(value::numeric + coalesce((amounts -> key)::numeric, 0)))
          from jsonb_each(totals));
end $$;

-- As before, in one query where there were four. An assignment needs no query.
create or replace function begin_request(person uuid, session uuid, at timestamptz) returns json
language plpgsql security definer set search_path = public as $$
declare
  me record;
  settings text;
begin
  select id, name, kind, roles, department_id, partner_company_id, (select time_zone from company),
    array(select project_id::text from project_people where user_id = person order by project_id) as project_ids
  into me from users
  where id = person and status = 'active'
    and (session is null or exists (select from sessions where id = session and user_id = person));
  if not found then
    return null;
  end if;
  settings := set_clock(at)
    || set_config('portal.user_id', me.id::text, true)
    || set_config('portal.kind', me.kind, true)
    || set_config('portal.roles', me.roles::text, true)
    || set_config('portal.projects', '{' || array_to_string(me.project_ids, ',') || '}', true);
  return json_build_object(
    'id', me.id, 'name', me.name, 'kind', me.kind, 'roles', me.roles, 'projectIds', me.project_ids,
    'departmentId', me.department_id, 'partnerCompanyId', me.partner_company_id, 'timeZone', me.time_zone);
end $$;
