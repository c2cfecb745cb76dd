alter table projects
  add version integer not null default 0, -- raised under this row's lock by every change in the project
  add list_version integer not null default 0, -- the version at which members were last added, edited or retired
  add last_serial integer not null default 0,
  add last_load_no integer not null default 0,
  add archived_at timestamptz,
  add model_file_key uuid references files,
  add model_bytes bigint,
  add model_revision integer not null default 0,
  -- Kept by count_members().
  add stage_counts jsonb not null default '{"planned": 0, "fabricated": 0, "painted": 0, "inspected": 0, "shipped": 0}',
  add stage_weights_kg jsonb not null default '{"planned": 0, "fabricated": 0, "painted": 0, "inspected": 0, "shipped": 0}',
  add member_total integer not null default 0,
  add total_weight_kg numeric not null default 0,
  add held_count integer not null default 0,
  add next_ship_date date;

create domain stage as text check (value in ('planned', 'fabricated', 'painted', 'inspected', 'shipped'));

create table shipments (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null references projects,
  load_no integer not null,
  date date not null,
  truck_no text not null,
  destination text not null,
  capacity_kg numeric,
  status text not null default 'planned' check (status in ('planned', 'loaded', 'departed', 'delivered')),
  departed_at timestamptz,
  delivered_at timestamptz,
  flagged boolean not null default false, -- left with a hold that its author had not seen
  cancelled_at timestamptz,
  version integer not null,
  moves jsonb not null default '{}',
  unique (project_id, id),
  unique (project_id, load_no)
);
create index on shipments (date, id);

create table members (
  id uuid not null default gen_random_uuid(),
  project_id uuid not null references projects,
  serial integer not null, -- never reused; the 3D model refers to it
  mark text not null,
  interchangeable boolean not null,
  piece_no integer not null default 1,
  piece_count integer not null default 1,
  drawing_no text not null,
  profile text,
  phase text,
  weight_kg numeric(13, 5) not null check (weight_kg >= 0),
  weight_estimated boolean not null,
  planned_ship_date date,
  stage stage not null,
  stage_at timestamptz,
  stage_before stage, -- what a reversed departure restores
  fabricated_on date,
  painted_on date,
  inspected_on date,
  shipped_on date,
  held boolean not null default false,
  hold_version integer,
  shipment_id uuid,
  scanned_at timestamptz,
  retired_at timestamptz,
  version integer not null,
  moves jsonb not null default '{}',
  order_key text collate "C" not null,
  search_text text collate "C" not null,
  primary key (id, project_id),
  unique (project_id, serial),
  foreign key (project_id, shipment_id) references shipments (project_id, id),
  check (shipment_id is not null or scanned_at is null),
  check (retired_at is null or (shipment_id is null and stage <> 'shipped'))
);
create index on members (project_id, order_key, serial) where retired_at is null;
create index on members (project_id, stage, order_key, serial) where retired_at is null;
create index on members (project_id, version);
create index on members (shipment_id) where shipment_id is not null;
create index on members (project_id, planned_ship_date)
  where retired_at is null and stage <> 'shipped' and planned_ship_date is not null;

-- Who last moved a member or shipment, when anyone else last did, and who last moved it back.
-- Queued changes are judged by these versions.
create function after_move(moves jsonb, version integer, person uuid, back boolean) returns jsonb
language sql stable
  return moves
    || case when back
      then jsonb_build_object('version', version, 'by', person, 'backVersion', version, 'backBy', person)
      else jsonb_build_object('version', version, 'by', person) end
    || case when moves ->> 'by' <> person::text
      then jsonb_build_object('rivalVersion', moves -> 'version') else '{}' end;

create table holds (
  id uuid primary key default gen_random_uuid(),
  project_id uuid not null,
  member_id uuid not null,
  cause text not null check (cause in ('person', 'inspection', 'revision')),
  key text, -- which inspection item or revision; a member has one open hold for each
  reason text not null,
  at timestamptz not null,
  by_user_id uuid references users,
  version integer not null,
  lifted_at timestamptz,
  foreign key (project_id, member_id) references members (project_id, id)
);
create unique index on holds (member_id, cause, key) where lifted_at is null;

-- One line for each action, however many members it touched.
create table activity (
  id bigint generated always as identity primary key,
  project_id uuid not null references projects,
  kind text not null,
  serials integer[] not null,
  stage stage,
  from_stage stage,
  shipment_id uuid,
  reason text,
  details jsonb not null default '{}',
  at timestamptz not null,
  by_user_id uuid references users,
  foreign key (project_id, shipment_id) references shipments (project_id, id)
);
create index on activity (project_id, id);
create index on activity (shipment_id) where shipment_id is not null;
create index on activity using gin (serials);
