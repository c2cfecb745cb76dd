create type member_tally as (project_id uuid, stage text, count bigint, weight_kg numeric, held bigint);

create function add_to(totals jsonb, amounts jsonb) returns jsonb language sql immutable
  return (select jsonb_object_agg(key, trim_scale(value::numeric + coalesce((amounts -> key)::numeric, 0)))
          from jsonb_each(totals));

-- Runs once for each statement, so no write to members can leave a project's counters behind.
create function count_members() returns trigger
language plpgsql security definer set search_path = public as $$
declare
  tallies member_tally[];
begin
  tallies := array(
    select (project_id, stage, count(*), sum(weight_kg), count(*) filter (where held))::member_tally
    from new_rows where retired_at is null group by project_id, stage);
  if tg_op = 'UPDATE' then
    tallies := tallies || array(
      select (project_id, stage, -count(*), -sum(weight_kg), -count(*) filter (where held))::member_tally
      from old_rows where retired_at is null group by project_id, stage);
  end if;

  update projects set
    stage_counts = add_to(stage_counts, change.counts),
    stage_weights_kg = add_to(stage_weights_kg, change.weights),
    member_total = member_total + change.count,
    total_weight_kg = total_weight_kg + change.weight_kg,
    held_count = held_count + change.held,
    next_ship_date = (
      select min(planned_ship_date) from members
      where project_id = projects.id and retired_at is null and stage <> 'shipped' and planned_ship_date is not null)
  from (
    select project_id, jsonb_object_agg(stage, count) as counts, jsonb_object_agg(stage, weight_kg) as weights,
      sum(count) as count, sum(weight_kg) as weight_kg, sum(held) as held
    from (
      select project_id, stage, sum(count) as count, sum(weight_kg) as weight_kg, sum(held) as held
      from unnest(tallies) group by project_id, stage
    ) by_stage
    group by project_id
  ) change
  where projects.id = change.project_id;
  return null;
end $$;

create trigger count_added after insert on members
  referencing new table as new_rows for each statement execute function count_members();
create trigger count_changed after update on members
  referencing old table as old_rows new table as new_rows for each statement execute function count_members();
