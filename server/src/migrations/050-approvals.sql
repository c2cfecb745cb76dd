create table approvals (
  id uuid primary key default gen_random_uuid(),
  type text not null check (type in ('material', 'leave', 'draft')),
  title text not null,
  requester_id uuid not null references users,
  fields jsonb not null,
  attachment_keys uuid[] not null,
  steps jsonb not null,
  status text not null check (status in ('pending', 'approved', 'rejected', 'withdrawn')),
  created_at timestamptz not null default request_time(),
  -- Taken from steps, for the policies and the inbox.
  approver_ids uuid[] not null check (requester_id <> all (approver_ids)),
  waiting_for uuid references users check ((waiting_for is not null) = (status = 'pending')),
  -- Leave only: its dates, and the days that it takes from each year.
  first_day date,
  last_day date,
  charges jsonb
);
create index on approvals (requester_id, created_at, id);
create index on approvals (waiting_for, created_at, id) where waiting_for is not null;
create index on approvals (created_at, id);
create index on approvals (requester_id, last_day) where type = 'leave' and status in ('pending', 'approved');

create table leave_balances (
  user_id uuid not null references users,
  year integer not null,
  granted numeric not null,
  used numeric not null default 0,
  primary key (user_id, year),
  check (used <= granted)
);

alter table approvals enable row level security;
alter table leave_balances enable row level security;
grant select, insert, update on approvals, leave_balances to portal_app;

create policy on_the_line on approvals using (
  (requester_id = (select my_id()) or (select my_id()) = any (approver_ids))
  and (select has_role('approval.use') or has_role('approval.admin')));
create policy own on approvals as restrictive for insert with check (requester_id = (select my_id()));
create policy of_approvals on files for select
  using (item_type = 'approval' and exists (select from approvals where id = item_id));

create policy own on leave_balances for select using (user_id = (select my_id()));
create policy administered on leave_balances using (
  exists (select from users where id = user_id and department_id = any (array(select administered_departments()))));
