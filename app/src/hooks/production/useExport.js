import { useMutation } from '@tanstack/react-query';
import { shareDocument } from '../../sync/downloads';

/** Shares or downloads a project's workbook: `mutate('members')` or `mutate('shipments')`. */
export const useExport = (project) =>
  useMutation({
    mutationFn: (what) =>
      shareDocument(`/projects/${project.id}/${what}.xlsx`, `${project.code} ${what}.xlsx`),
  });
