alter table company add lessons_repeat boolean not null default true;

-- Imported lessons. They hold the answers, so requests have no grant and the server reads them itself.
create table lessons (
  date date primary key,
  sentence text not null,
  meaning text not null,
  example text not null,
  quiz jsonb not null
);
create index on lessons (sentence);

create table lesson_progress (
  user_id uuid not null references users,
  date date not null,
  lesson jsonb not null, -- as it was answered, whatever is imported later
  answers smallint[] not null,
  score integer not null,
  primary key (user_id, date)
);

alter table lessons enable row level security;
alter table lesson_progress enable row level security;
grant select, insert on lesson_progress to portal_app;
create policy own on lesson_progress using (user_id = (select my_id()));
