import { weightOf } from '@portal/rules/production/figures.js';
import { shipmentFields } from '@portal/rules/production/inputs.js';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { DraftNote } from '../../components/form/DraftNote';
import { NumberField } from '../../components/form/NumberField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Screen } from '../../components/Screen';
import { LoadWeight } from '../../components/shipments/LoadWeight';
import { isFreeToPlan } from '../../components/shipments/PutOnTruckSheet';
import { cargoWarnings } from '../../components/shipments/shipmentTexts';
import { useCompanyToday } from '../../hooks/production/useProjectStore';
import { lastTripIn, useShipment } from '../../hooks/production/useShipments';
import { useForm } from '../../hooks/useForm';
import { editLoad, planLoad } from '../../sync/production/shipmentChanges';
import { membersNamed } from '../../sync/production/shipmentPlans';

/** The truck of a new load of `memberIds`, or of the one of `shipmentId`. */
export default function ShipmentFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { projectId, shipmentId } = route.params;
  const { store, query } = useShipment(shipmentId, projectId);
  const title = t(shipmentId ? 'shipments.edit' : 'shipments.plan');
  return (
    <LoadedScreen query={shipmentId ? query : store} title={title}>
      {() => <TruckForm {...{ store, title, navigation }} load={query.data} params={route.params} />}
    </LoadedScreen>
  );
}

function TruckForm({ store, load, params, title, navigation }) {
  const { t } = useTranslation();
  const today = useCompanyToday();
  const members = load?.members ?? membersNamed(store, params.memberIds).filter(isFreeToPlan);

  async function save(fields) {
    if (load) {
      // Only what was changed, so that an edit queued offline keeps a colleague's.
      const changes = Object.entries(fields).filter(
        ([name, value]) => value !== form.formState.defaultValues[name],
      );
      if (changes.length > 0) await editLoad(store, load, Object.fromEntries(changes));
      return navigation.goBack();
    }
    const shipmentId = await planLoad(store, fields, members);
    const { routes } = navigation.getState();
    const before = routes.slice(0, -1).filter(({ name }) => name !== 'LoadPicker');
    const opened = { name: 'Shipment', params: { projectId: params.projectId, shipmentId } };
    return navigation.reset({ index: before.length, routes: [...before, opened] });
  }

  const { date = today, truckNo = '', destination, capacityKg } = load ?? lastTripIn(store);
  const form = useForm({
    schema: shipmentFields,
    defaultValues: { date, truckNo, destination, capacityKg },
    // An old draft of an edit would undo what a colleague has changed since.
    draftKey: load ? undefined : `load-${params.projectId}`,
    onSubmit: save,
  });
  useLeaveGuard(form);
  const warnings = load ? [] : cargoWarnings(members);

  return (
    <Screen title={title} subtitle={store.project.name} footer={<SubmitButton form={form} />}>
      <DraftNote form={form} />
      <Card style={{ gap: 8 }}>
        <LoadWeight
          label={t('members.count', { count: members.length })}
          weightKg={weightOf(members)}
          capacityKg={shipmentFields.shape.capacityKg.safeParse(form.watch('capacityKg')).data}
        />
      </Card>
      {warnings.length > 0 && <Banner tone="warning" message={warnings.join('\n')} />}
      <DateField form={form} name="date" label={t('shipments.form.date')} />
      <TextField form={form} name="destination" label={t('shipments.form.destination')} />
      <TextField
        form={form}
        name="truckNo"
        label={t('shipments.form.truckNo')}
        optional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NumberField
        form={form}
        name="capacityKg"
        label={t('shipments.form.capacity')}
        unit="kg"
        optional
        whole
      />
    </Screen>
  );
}
