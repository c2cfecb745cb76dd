-- Unlogged tables hold what is worthless after a crash, and backups leave them out.
create unlogged table request_counts (key text primary key, claimed integer not null, ends_at timestamptz not null);

-- Stored bytes that may have no row in files: an upload not yet recorded, or a row since deleted.
create unlogged table loose_files (key uuid not null, since timestamptz not null default now());

create function note_loose_files() returns trigger language plpgsql security definer set search_path = public as $$
begin
  insert into loose_files (key) select key from deleted;
  return null;
end $$;
create trigger deleted after delete on files referencing old table as deleted execute function note_loose_files();

-- Live events too large for NOTIFY, in the shape that socket.io's adapter expects.
create unlogged table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);

-- Jobs that were unfinished when a backup was taken. The next start hands them to the queue.
create table restored_jobs (id uuid primary key, name text not null, data jsonb, start_after timestamptz not null);

alter table request_counts enable row level security;
alter table loose_files enable row level security;
alter table socket_io_attachments enable row level security;
alter table restored_jobs enable row level security;
