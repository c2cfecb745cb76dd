create table departments (
  id uuid primary key default gen_random_uuid(),
  name text not null
);
create unique index on departments (lower(name));

create table partner_companies (
  id uuid primary key default gen_random_uuid(),
  name text not null
);
create unique index on partner_companies (lower(name));

create table users (
  id uuid primary key default gen_random_uuid(),
  login_id text not null,
  login_key text not null unique, -- the ID without case or outer spaces
  name text not null,
  kind text not null check (kind in ('employee', 'partner')),
  partner_company_id uuid references partner_companies,
  department_id uuid not null references departments,
  phone text not null default '',
  roles text[] not null default '{}',
  status text not null check (status in ('pending', 'active', 'rejected', 'disabled')),
  push_enabled jsonb not null default '{"approval": true, "notice": true, "schedule": true}',
  created_at timestamptz not null default request_time(),
  senior_until timestamptz, -- when they last stopped being an approver or admin
  search_text text generated always as (lower(translate(name || '/' || login_key || '/' || phone, ' -', ''))) stored,
  check ((kind = 'partner') = (partner_company_id is not null)),
  check (kind = 'employee' or roles <@ '{production.view,field.write}')
);
create index on users (department_id);
create index on users (name, id);

create table department_admins (
  department_id uuid not null references departments on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (user_id, department_id)
);

create table passwords (
  user_id uuid primary key references users on delete cascade,
  hash text not null
);

-- A code is the nonce signed with a secret, so that an unused first code can be listed again.
create table one_time_codes (
  user_id uuid primary key references users on delete cascade,
  nonce uuid not null default gen_random_uuid(),
  is_first boolean not null, -- for an imported account, and not a reset
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  generation integer not null default 0, -- rises with each refresh token
  device_name text not null default '',
  created_at timestamptz not null default request_time(),
  last_used_at timestamptz not null default request_time()
);
create index on sessions (user_id);

-- By ID and not by user, so that an unknown ID locks like a real one.
create table sign_in_failures (
  login_key text primary key,
  failures integer not null default 0,
  last_failed_at timestamptz not null default request_time()
);

create table signup_requests (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  department_id uuid not null references departments on delete cascade,
  reason text not null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  rejection_reason text,
  reviewer_id uuid references users,
  reviewed_at timestamptz,
  created_at timestamptz not null default request_time()
);
create index on signup_requests (user_id);
create index on signup_requests (status, created_at, id);

create table audit_log (
  id bigint generated always as identity primary key,
  at timestamptz not null default request_time(),
  actor_id uuid references users,
  action text not null,
  subject text not null, -- what was acted on, in words that outlive it
  details jsonb not null default '{}'
);

create function administered_departments() returns setof uuid
language sql stable security definer set search_path = public as $$
  select id from departments
  where has_role('company.admin')
     or (has_role('signup.review') and id in (select department_id from department_admins where user_id = my_id()))
$$;

-- People's rows are private, but anyone shown a history may know who made it.
create function person_name(person uuid) returns text
language plpgsql stable security definer set search_path = public as $$
begin
  return (select name from users where id = person);
end $$;

alter table departments enable row level security;
alter table partner_companies enable row level security;
alter table users enable row level security;
alter table department_admins enable row level security;
alter table passwords enable row level security;
alter table one_time_codes enable row level security;
alter table sessions enable row level security;
alter table sign_in_failures enable row level security;
alter table signup_requests enable row level security;
alter table audit_log enable row level security;

grant select, insert, update, delete on departments, partner_companies, department_admins to portal_app;
grant select, update on users, signup_requests to portal_app;
grant select, delete on sessions to portal_app;
grant select, insert on audit_log to portal_app;

create policy read on departments for select using (true);
create policy manage on departments using ((select has_role('company.admin')));
create policy read on partner_companies for select using (true);
create policy manage on partner_companies using ((select has_role('company.admin')));
create policy read on department_admins for select using ((select is_employee()));
create policy manage on department_admins using ((select has_role('company.admin')));
create policy own_or_administered on users
  using (id = (select my_id()) or department_id = any (array(select administered_departments())));
create policy own on sessions using (user_id = (select my_id()));
create policy administered on signup_requests
  using (department_id = any (array(select administered_departments())));
create policy read on audit_log for select using ((select has_role('company.admin')));
create policy write on audit_log for insert with check (actor_id = (select my_id()));
