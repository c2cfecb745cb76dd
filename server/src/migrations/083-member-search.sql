-- A search of every project reads this index alone, which is a fraction of the table.
drop index members_project_id_order_key_serial_idx;
create index on members (project_id, order_key, serial) include (search_text) where retired_at is null;
