create table photos (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null references projects,
  member_id uuid,
  file_key uuid not null references files,
  thumbnail_key uuid not null references files,
  caption text not null,
  taken_at timestamptz not null,
  uploaded_by uuid not null references users,
  unique (project_id, id),
  foreign key (project_id, member_id) references members (project_id, id)
);
create index on photos (project_id, taken_at, id);
create index on photos (member_id, taken_at, id) where member_id is not null;

create table inspections (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null,
  member_id uuid not null,
  item text not null,
  item_key text not null,
  result text not null check (result in ('pass', 'fail', 'hold')),
  "values" jsonb not null,
  remarks text not null,
  inspector_id uuid not null references users,
  by_employee boolean not null,
  at timestamptz not null,
  version integer not null, -- the project's, which orders records of the same instant
  unique (project_id, id),
  foreign key (project_id, member_id) references members (project_id, id)
);
create index on inspections (member_id, at, version);

create table inspection_photos (
  project_id uuid not null,
  inspection_id uuid not null,
  photo_id uuid not null,
  place smallint not null,
  primary key (inspection_id, photo_id),
  foreign key (project_id, inspection_id) references inspections (project_id, id),
  foreign key (project_id, photo_id) references photos (project_id, id)
);

create table drawings (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null references projects,
  drawing_no text not null,
  number_key text collate "C" not null,
  revision text not null,
  revision_key text not null,
  file_key uuid not null references files,
  issued_on date not null,
  uploaded_at timestamptz not null default request_time(),
  version integer not null,
  newer_count integer not null default 0, -- revisions of this number issued after it
  unique (project_id, number_key, revision_key)
);
create index on drawings (project_id, number_key, newer_count);

do $$
declare
  name text;
begin
  foreach name in array '{photos,inspections,inspection_photos,drawings}'::text[] loop
    execute format($policies$
      alter table %1$I enable row level security;
      grant select, insert on %1$I to portal_app;
      create policy mine on %1$I using (project_id = any (array(select my_projects())) and (select reads_production()));
    $policies$, name);
  end loop;
end $$;
grant update (newer_count) on drawings to portal_app;

create policy authors on photos as restrictive for insert
  with check (uploaded_by = (select my_id()) and (select has_role('field.write')));
create policy authors on inspections as restrictive for insert
  with check (inspector_id = (select my_id()) and by_employee = (select is_employee()) and (select has_role('field.write')));
create policy authors on inspection_photos as restrictive for insert
  with check (exists (select from inspections where id = inspection_id and inspector_id = (select my_id())));
create policy adders on drawings as restrictive for insert with check ((select has_role('production.manage')));
create policy editors on drawings as restrictive for update using ((select has_role('production.manage')));

-- Scalar subqueries, because the planner may answer `exists` by reading every photo or drawing.
create policy of_photos on files for select
  using (item_type = 'photo' and (select true from photos where id = item_id));
create policy of_drawings on files for select
  using (item_type = 'drawing' and (select true from drawings where id = item_id));
