create function writes_production() returns boolean language sql stable
  return has_role('field.write') or has_role('production.manage');
create function reads_production() returns boolean language sql stable
  return has_role('production.view') or writes_production();

create policy writers on projects as restrictive for update using ((select writes_production()));

-- Nothing is deleted: retired members and cancelled shipments stay as tombstones, and history is never edited.
grant select, insert, update on members, shipments, holds to portal_app;
grant select, insert on activity to portal_app;

do $$
declare
  name text;
begin
  foreach name in array '{members,shipments,holds,activity}'::text[] loop
    execute format($policies$
      alter table %1$I enable row level security;
      create policy mine on %1$I using (project_id = any (array(select my_projects())) and (select reads_production()));
      create policy adders on %1$I as restrictive for insert with check ((select writes_production()));
      create policy editors on %1$I as restrictive for update using ((select writes_production()));
    $policies$, name);
  end loop;
end $$;

create policy managers on members as restrictive for insert with check ((select has_role('production.manage')));
create policy managers on shipments as restrictive for insert with check ((select has_role('production.manage')));
create policy employees on shipments as restrictive for update using ((select is_employee()));
