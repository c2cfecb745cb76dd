import { LABEL_SHEETS, MAX_LABELS } from '@portal/rules/production/inputs.js';
import { idsOf } from '@portal/rules/production/steps.js';
import i18next from 'i18next';
import { Printer } from 'lucide-react-native';
import { showError, showToast } from '../../libs/toast';
import { queuedEntries } from '../../sync/outbox/entryStore';
import { shareDocument } from '../../sync/downloads';
import { showsIn } from '../../sync/production/projectStore';
import { showActions } from '../dialogs';
import { someMembers } from '../production/memberTexts';

const t = (...args) => i18next.t(...args);

function print(path, name, options) {
  showToast(t('shipments.print.preparing'));
  shareDocument(path, `${name}.pdf`, options).catch(showError);
}

export function printLabels(project, members) {
  if (members.length > MAX_LABELS)
    return showToast(t('shipments.print.tooMany', { limit: MAX_LABELS }), { failed: true });
  const actions = LABEL_SHEETS.map((sheet) => ({
    icon: Printer,
    label: t(`shipments.print.${sheet}`),
    hint: t(`shipments.print.${sheet}Hint`),
    onPress: () =>
      print(`/projects/${project.id}/labels`, `${project.code} ${t('shipments.print.labelsName')}`, {
        method: 'POST',
        body: { memberIds: idsOf(members), sheet },
      }),
  }));
  return showActions({ title: t('shipments.print.labels'), subtitle: someMembers(members), actions });
}

export function printDeliveryNote(project, load) {
  // The server writes the note, and it must not list a load that the yard has since changed.
  const isUnsent = (entry) =>
    showsIn(project.id)(entry) && entry.meta.shipmentId === load.id && entry.status !== 'sent';
  if (queuedEntries().some(isUnsent)) return showToast(t('shipments.print.unsent'), { failed: true });
  const name = `${project.code} ${t('shipments.print.note')} ${load.loadNo}`;
  return print(`/shipments/${load.id}/delivery-note`, name);
}
