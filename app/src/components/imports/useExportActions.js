import { FileSpreadsheet } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useExport } from '../../hooks/production/useExport';
import { showError, showToast } from '../../libs/toast';

/** The menu entries that export a project's members and shipments. */
export function useExportActions(project) {
  const { t } = useTranslation();
  const { mutate } = useExport(project);
  if (!project?.memberTotal) return [];
  return ['members', 'shipments'].map((what) => ({
    icon: FileSpreadsheet,
    label: t(`imports.export.${what}`),
    onPress() {
      showToast(t('imports.export.preparing'));
      mutate(what, { onError: showError });
    },
  }));
}
