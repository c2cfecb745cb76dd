create table events (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  place text not null default '',
  notes text not null default '',
  all_day boolean not null,
  start text not null, -- a date if all day, else an instant, as the API writes it
  "end" text not null,
  time_zone text not null,
  day_off boolean not null default false,
  reminder_minutes integer,
  rrule text,
  last_repeat date, -- what the rule's COUNT or UNTIL comes to
  exceptions jsonb not null default '{}', -- by occurrence: {cancelled}, or the fields that differ
  -- Every occurrence lies between these days, in any time zone.
  first_day date not null,
  last_day date not null,
  audience text not null check (audience in ('all', 'employees', 'partners', 'department')),
  department_id uuid references departments,
  project_id uuid references projects,
  partner_company_id uuid references partner_companies,
  audience_key text not null
    generated always as (audience_key(audience, department_id, project_id, partner_company_id)) stored,
  editor_ids uuid[] not null, -- whoever wrote it keeps sight of it, even if it is for others
  import_uid text,
  import_name text,
  created_at timestamptz not null default request_time(),
  updated_at timestamptz not null default request_time()
);

-- Range types use no index under a policy. So short events are found by their first day and the few long
-- ones by their last.
create index on events (first_day) where last_day - first_day <= 7;
create index on events (last_day, first_day) where last_day - first_day > 7;
create index on events (import_uid) where import_uid is not null;

alter table events enable row level security;
grant select, insert, update, delete on events to portal_app;

create policy read on events for select
  using (audience_key = any (array(select my_audiences())) or (select my_id()) = any (editor_ids));
create policy add on events for insert
  with check ((select has_role('notice.post')) and (select my_id()) = any (editor_ids));
create policy edit on events for update using (
  (select has_role('notice.post'))
  and (audience_key = any (array(select my_audiences())) or (select my_id()) = any (editor_ids)));
create policy cancel on events for delete using (
  (select has_role('notice.post'))
  and (audience_key = any (array(select my_audiences())) or (select my_id()) = any (editor_ids)));

create table calendar_feeds (
  user_id uuid primary key references users on delete cascade,
  token text not null unique
);
alter table calendar_feeds enable row level security;
grant select, insert, update, delete on calendar_feeds to portal_app;
create policy own on calendar_feeds using (user_id = (select my_id()));
