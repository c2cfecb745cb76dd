import { MOST_STEPS } from '@portal/rules/approvals/line.js';
import { UserPlus, X } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../helpers/format';
import { useSession } from '../../hooks/accounts/useSession';
import { useApprovers } from '../../hooks/approvals/useApprovals';
import { useField } from '../../hooks/useField';
import { ChoiceSheet } from '../ChoiceSheet';
import { FieldFrame } from '../form/FieldFrame';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

/** The approvers, in the order in which they were added. */
export function LineField({ form, name }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { value: line, onChange, error } = useField(form, name);
  const { query, options } = useApprovers();
  const [choosing, setChoosing] = useState(false);

  return (
    <FieldFrame
      label={t('approvals.line')}
      hint={t('approvals.lineHint', { most: MOST_STEPS })}
      error={error}
    >
      <RowGroup>
        {line.map((id, index) => {
          const { label = t('approvals.unknownApprover'), hint } =
            options.find(({ value }) => value === id) ?? {};
          const remove = () => onChange(line.filter((other) => other !== id));
          return (
            <Row
              key={id}
              title={label}
              subtitle={joinParts(t('approvals.step', { step: index + 1 }), hint)}
              after={<IconButton icon={X} label={t('approvals.remove', { name: label })} onPress={remove} />}
            />
          );
        })}
        {line.length < MOST_STEPS && (
          <Row icon={UserPlus} title={t('approvals.addApprover')} onPress={() => setChoosing(true)} />
        )}
      </RowGroup>
      <ChoiceSheet
        visible={choosing}
        title={t('approvals.addApprover')}
        query={query}
        options={options.filter(({ value }) => value !== user?.id && !line.includes(value))}
        onChange={(id) => onChange([...line, id])}
        onClose={() => setChoosing(false)}
      />
    </FieldFrame>
  );
}
