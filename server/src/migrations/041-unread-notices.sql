-- The unread count is "published for my audiences" less "read by me", kept by audience so that it costs
-- the same for any number of notices, and follows a person who changes department or project.
create table notice_totals (
  audience_key text primary key,
  notices integer not null
);
create table notice_read_totals (
  user_id uuid not null,
  audience_key text not null,
  notices integer not null,
  primary key (user_id, audience_key)
);
alter table notice_totals enable row level security;
alter table notice_read_totals enable row level security;

create function count_notice(notice notices, step integer) returns void language sql as $$
  insert into notice_totals as total
  select notice.audience_key, step where notice.status = 'published'
  on conflict (audience_key) do update set notices = total.notices + step;

  insert into notice_read_totals as total
  select user_id, notice.audience_key, step from notice_reads
  where notice_id = notice.id and notice.status = 'published' order by user_id
  on conflict (user_id, audience_key) do update set notices = total.notices + step;
$$;

create function recount_notice() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  if (old.status, old.audience_key) is distinct from (new.status, new.audience_key) then
    perform count_notice(old, -1), count_notice(new, 1);
  end if;
  return null;
end $$;
create trigger recount after insert or update on notices for each row execute function recount_notice();

create function recount_reads() returns trigger
language plpgsql security definer set search_path = public as $$
begin
  -- Waits for a withdrawal or a change of audience that is under way, which cannot see these rows.
  perform from notices where id = any (array(select notice_id from changed)) order by id for share;
  insert into notice_read_totals as total
  select user_id, audience_key, count(*) * tg_argv[0]::integer
  from changed join notices on notices.id = notice_id
  where status = 'published' group by 1, 2 order by 1, 2
  on conflict (user_id, audience_key) do update set notices = total.notices + excluded.notices;
  return null;
end $$;
create trigger count_in after insert on notice_reads referencing new table as changed
  for each statement execute function recount_reads('1');
create trigger count_out after delete on notice_reads referencing old table as changed
  for each statement execute function recount_reads('-1');

create function my_unread_notices() returns integer
language plpgsql stable security definer set search_path = public as $$
begin
  return (
    select coalesce(sum(published.notices - coalesce(mine.notices, 0)), 0)
    from notice_totals published
    left join notice_read_totals mine on mine.audience_key = published.audience_key and user_id = my_id()
    where published.audience_key = any (array(select my_audiences())));
end $$;
