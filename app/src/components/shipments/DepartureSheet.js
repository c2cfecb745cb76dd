import { unscannedOf } from '@portal/rules/production/departure.js';
import { weightOf } from '@portal/rules/production/figures.js';
import { idsOf } from '@portal/rules/production/steps.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWeight, joinParts } from '../../helpers/format';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { FieldFrame } from '../form/FieldFrame';
import { Input } from '../Input';
import { loadName, memberFacts, pieceName } from '../production/memberTexts';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Segments } from '../Segments';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { cargoWarnings } from './shipmentTexts';

/** Asks what a departure must know: what became of unscanned members, and why a held one leaves. */
export function DepartureSheet({ load, status, onConfirm, onClose }) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState('stay');
  const [picked, setPicked] = useState([]);
  const [reason, setReason] = useState('');

  const unscanned = unscannedOf(load.members);
  const hasLeft = ({ id }) => answer === 'left' || (answer === 'some' && picked.includes(id));
  const leaving = load.members.filter(
    (member) => member.scannedAt || unscanned.length === 0 || hasLeft(member),
  );
  const needsReason = leaving.some((member) => member.held);
  const weightKg = weightOf(leaving);
  const warnings = cargoWarnings(leaving, weightKg, load.capacityKg);
  const answers = unscanned.length > 1 ? ['stay', 'left', 'some'] : ['stay', 'left'];

  function confirm() {
    const leftIds = idsOf(leaving.filter((member) => !member.scannedAt));
    onConfirm({ status, leftIds, reason: needsReason ? reason.trim() : undefined });
  }

  return (
    <Sheet
      title={t('shipments.departure.title', { load: loadName(load.loadNo) })}
      subtitle={joinParts(t('members.count', { count: leaving.length }), formatWeight(weightKg))}
      onClose={onClose}
      footer={
        <Button
          title={t('shipments.departure.confirm', { count: leaving.length })}
          disabled={leaving.length === 0 || (needsReason && !reason.trim())}
          onPress={confirm}
        />
      }
    >
      {warnings.length > 0 && (
        <Banner tone={needsReason ? 'danger' : 'warning'} message={warnings.join('\n')} />
      )}
      {needsReason && (
        <FieldFrame label={t('shipments.departure.heldReason')}>
          <Input
            aria-label={t('shipments.departure.heldReason')}
            maxLength={500}
            value={reason}
            onChangeText={setReason}
          />
        </FieldFrame>
      )}
      {unscanned.length === 0 ? (
        <Text color="muted">{t('shipments.departure.hint')}</Text>
      ) : (
        <>
          <Text variant="strong">{t('shipments.departure.unscanned', { count: unscanned.length })}</Text>
          <Segments
            label={t('shipments.departure.unscanned', { count: unscanned.length })}
            options={answers.map((value) => ({ value, label: t(`shipments.departure.${value}`) }))}
            value={answer}
            onChange={setAnswer}
          />
          <RowGroup note={answer === 'some' ? t('shipments.departure.someHint') : undefined}>
            {unscanned.map((member) => (
              <Row
                key={member.id}
                title={pieceName(member)}
                subtitle={memberFacts(member)}
                {...(answer === 'some' && {
                  checked: hasLeft(member),
                  onPress: () =>
                    setPicked(
                      hasLeft(member) ? picked.filter((id) => id !== member.id) : [...picked, member.id],
                    ),
                })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}
