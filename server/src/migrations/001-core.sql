-- Requests run as portal_app, which owns nothing: it sees what grants and policies allow, and no more.
do $$
begin
  if not exists (select from pg_roles where rolname = 'portal_app') then
    create role portal_app nologin;
  end if;
exception when duplicate_object or unique_violation then
  null; -- Roles are shared by the cluster, and another database just made it.
end $$;

do $$
begin
  grant portal_app to current_user;
exception when insufficient_privilege or unique_violation then
  if not pg_has_role('portal_app', 'member') then
    raise;
  end if;
end $$;

grant usage on schema public to portal_app;

-- A cleared setting reads '', not null.
create function request_setting(name text) returns text language sql stable
  return nullif(current_setting(name, true), '');

-- The server's clock, so that SQL and JavaScript agree on the time of a request.
create function set_clock(at timestamptz) returns text language sql
  return set_config('portal.now', at::text, true);
create function request_time() returns timestamptz language sql stable
  return coalesce(request_setting('portal.now')::timestamptz, now());

-- An instant as the API writes it, for JSON that is built in SQL.
create function iso(at timestamptz) returns text language sql stable
  return to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- For policies. Write (select my_id()) and array(select my_projects()), which run once and not per row.
create function my_id() returns uuid language sql stable
  return request_setting('portal.user_id')::uuid;
create function is_employee() returns boolean language sql stable
  return coalesce(request_setting('portal.kind') = 'employee', false);
create function has_role(role text) returns boolean language sql stable
  return coalesce(role = any (request_setting('portal.roles')::text[]), false);
create function my_projects() returns setof uuid language sql stable
  as $$ select unnest(request_setting('portal.projects')::uuid[]) $$;

create table secrets (name text primary key, value text not null);
alter table secrets enable row level security;

create table company (
  only_row boolean primary key default true check (only_row),
  name text not null,
  time_zone text not null,
  work_week smallint[] not null default '{1,2,3,4,5}', -- 0 is Sunday
  epoch uuid not null default gen_random_uuid(), -- changes on a restore
  created_at timestamptz not null default request_time()
);
alter table company enable row level security;
grant select, update on company to portal_app;
create policy read on company for select using (true);
create policy edit on company for update using ((select has_role('company.admin')));
