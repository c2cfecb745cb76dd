create table alerts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  category text not null check (category in ('approval', 'notice', 'schedule')),
  kind text not null, -- the app words it from the catalogue, with params
  title text not null,
  params jsonb not null default '{}',
  link text not null,
  read_at timestamptz,
  created_at timestamptz not null default request_time()
);
create index on alerts (user_id, created_at, id);
create index on alerts (user_id) where read_at is null;
create index on alerts (link, user_id);

alter table alerts enable row level security;
grant select, update (read_at) on alerts to portal_app;
create policy own on alerts using (user_id = (select my_id()));
