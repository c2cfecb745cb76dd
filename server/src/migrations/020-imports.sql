create table imports (
  id uuid primary key,
  project_id uuid not null references projects,
  kind text not null check (kind in ('model', 'list')),
  file_key uuid not null references files,
  file_name text not null,
  status text not null default 'working' check (status in ('working', 'ready', 'applied', 'failed')),
  step text check (step in ('reading', 'applying')) default 'reading',
  progress real not null default 0,
  preview_no integer not null default 1, -- raised when the choices change; a job for an older one does nothing
  choices jsonb not null default '{}',
  layout_key text, -- the exporter or the headings, by which choices are remembered
  preview json,
  lines json,
  basis jsonb, -- the project's versions when the preview was made, and the marks whose progress it depends on
  failure json,
  replace boolean not null default false,
  survey_key uuid,
  geometry_key uuid,
  ledger_key uuid, -- what the project's imports said of each member; held by the last one applied
  created_at timestamptz not null default request_time(),
  created_by uuid not null references users,
  applied_at timestamptz,
  applied_by uuid references users,
  check ((status = 'working') = (step is not null))
);
create index on imports (project_id, created_at, id);
create index on imports (layout_key, applied_at) where status = 'applied';
create unique index on imports (project_id) where ledger_key is not null;

alter table imports enable row level security;
grant select, insert, update, delete on imports to portal_app;
create policy managers on imports
  using (project_id = any (array(select my_projects())) and (select has_role('production.manage')));

-- Files of the type 'import work' have no policy: only the server reads them.
create policy of_imports on files for select
  using (item_type = 'import' and exists (select from imports where id = item_id));
create policy of_models on files for select
  using (item_type = 'model' and item_id = any (array(select my_projects())) and (select reads_production()));
