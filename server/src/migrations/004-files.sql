create table files (
  key uuid primary key,
  name text not null,
  content_type text not null,
  size bigint not null,
  uploaded_by uuid references users,
  item_type text,
  item_id uuid,
  created_at timestamptz not null default request_time(),
  check ((item_type is null) = (item_id is null))
);
create index on files (item_id);

alter table files enable row level security;
grant select, insert on files to portal_app;
create policy upload on files for insert with check (uploaded_by = (select my_id()));
-- Each area adds a policy that opens the files of the items that a person may read.
create policy own_unattached on files for select using (item_id is null and uploaded_by = (select my_id()));
create policy staff_lists on files for select using (item_type = 'staff_list' and (select has_role('company.admin')));

create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  key text not null,
  route text not null,
  status smallint,
  answer json,
  created_at timestamptz not null default request_time(),
  primary key (user_id, key)
);
alter table idempotency_keys enable row level security;
grant select, insert, update on idempotency_keys to portal_app;
create policy own on idempotency_keys using (user_id = (select my_id()));
