grant delete on photos, drawings to portal_app;
create policy removers on drawings as restrictive for delete using ((select has_role('production.manage')));
create policy removers on photos as restrictive for delete
  using ((uploaded_by = (select my_id()) and (select has_role('field.write'))) or (select has_role('production.manage')));
create index on inspection_photos (photo_id);
