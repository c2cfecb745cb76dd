create table notices (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  body text not null,
  excerpt text not null,
  search_text text not null,
  status text not null check (status in ('draft', 'scheduled', 'published', 'withdrawn')),
  pinned boolean not null,
  pinned_until date,
  needs_confirmation boolean not null,
  audience text not null check (audience in ('all', 'employees', 'partners', 'department')),
  department_id uuid references departments,
  project_id uuid references projects,
  partner_company_id uuid references partner_companies,
  audience_key text not null
    generated always as (audience_key(audience, department_id, project_id, partner_company_id)) stored,
  attachments jsonb not null default '[]',
  author_id uuid not null references users,
  author_department_id uuid references departments on delete set null,
  publish_at timestamptz,
  published_at timestamptz,
  edited_at timestamptz,
  reminded_at timestamptz,
  round integer not null default 1, -- rises when everyone is asked to read it again
  created_at timestamptz not null default request_time(),
  check (status <> 'scheduled' or publish_at is not null),
  check (status <> 'published' or published_at is not null)
);
create index on notices (pinned, published_at, id) where status = 'published';
create index on notices (published_at) include (id, audience_key, author_id)
  where status = 'published' and needs_confirmation;
create index on notices (author_id, created_at, id);
create index on notices (publish_at) where status = 'scheduled';
create index on notices (pinned_until) where pinned;

create table notice_reads (
  notice_id uuid not null references notices on delete cascade,
  user_id uuid not null references users on delete cascade,
  read_at timestamptz not null default request_time(),
  confirmed_at timestamptz,
  primary key (user_id, notice_id)
);
create index on notice_reads (notice_id);

alter table notices enable row level security;
alter table notice_reads enable row level security;
grant select, insert, update, delete on notices to portal_app;
grant select, insert, update (confirmed_at) on notice_reads to portal_app;

create policy read on notices for select using (
  author_id = (select my_id())
  or (status = 'published' and audience_key = any (array(select my_audiences()))));
create policy post on notices for insert
  with check (author_id = (select my_id()) and (select has_role('notice.post')));
create policy edit on notices for update
  using (author_id = (select my_id()) and (select has_role('notice.post')));
create policy discard on notices for delete using (author_id = (select my_id()) and published_at is null);

-- Others' rows are read only through the author's reader list, which checks the author first.
create policy own on notice_reads using (user_id = (select my_id()))
  with check (user_id = (select my_id())
    and (select status from notices where id = notice_id) = 'published');

create policy of_notices on files for select
  using (item_type = 'notice' and (select true from notices where id = item_id));
