-- A departure is judged by each open hold's own version.
alter table members drop column hold_version;
