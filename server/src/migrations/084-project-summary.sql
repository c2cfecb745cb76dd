-- A project is read far more often than it changes, so its row holds its own JSON. The database rewrites that
-- with every change to the row. No setting alters this text, which is what makes the function immutable.
create function project_summary(
  id uuid, code text, name text, client text, partner_company_ids uuid[], archived_at timestamptz, version integer,
  model_file_key uuid, model_bytes bigint, model_revision integer, member_total integer, stage_counts jsonb,
  stage_weights_kg jsonb, total_weight_kg numeric, held_count integer, next_ship_date date
) returns text language plpgsql immutable set search_path = public as $$
begin
  return (select row_to_json(item) from (
    select id, code, name, client, partner_company_ids as "partnerCompanyIds", iso(archived_at) as "archivedAt",
      version, model_file_key as "modelFileKey", model_bytes as "modelBytes", model_revision as "modelRevision",
      member_total as "memberTotal", stage_counts -> 'shipped' as "memberShipped", stage_counts as "stageCounts",
      stage_weights_kg as "stageWeightsKg", trim_scale(total_weight_kg) as "totalWeightKg",
      held_count as "heldCount", next_ship_date as "nextShipDate") item);
end $$;

alter table projects add summary text not null generated always as (project_summary(
  id, code, name, client, partner_company_ids, archived_at, version, model_file_key, model_bytes, model_revision,
  member_total, stage_counts, stage_weights_kg, total_weight_kg, held_count, next_ship_date)) stored;
