-- Everyone's copy of an alert has the same id, so one live event carries it to them all.
alter table alerts drop constraint alerts_pkey, add primary key (user_id, created_at, id);
drop index alerts_user_id_created_at_id_idx;
