create table todos (
  owner_id uuid not null references users on delete cascade,
  id uuid not null, -- made on the device, so it is unique only for its owner
  title text not null,
  notes text not null,
  due date,
  time text,
  done boolean not null,
  done_at timestamptz,
  starred boolean not null,
  reminder_minutes integer,
  repeat jsonb,
  link jsonb,
  checklist jsonb not null,
  deleted boolean not null, -- the row stays, or another device would bring the to-do back
  stamps jsonb not null, -- when each field was last changed
  created_at timestamptz not null,
  updated_at timestamptz not null default request_time(),
  primary key (owner_id, id)
);
create index on todos (owner_id) where not done and not deleted;

alter table todos enable row level security;
grant select, insert, update on todos to portal_app;
create policy own on todos using (owner_id = (select my_id()));
