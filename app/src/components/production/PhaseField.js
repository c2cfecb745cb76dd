import { phasesOf } from '@portal/rules/production/figures.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useField } from '../../hooks/useField';
import { ChipBar } from '../ChipBar';
import { TextField } from '../form/TextField';
import { phaseName } from './memberTexts';

/** A phase is free text; those already in use are one tap away, so that no second spelling creeps in. */
export function PhaseField({ form, members, ...field }) {
  const { t } = useTranslation();
  const { value, onChange } = useField(form, 'phase');
  const phases = useMemo(() => phasesOf(members).filter(({ phase }) => phase !== null), [members]);
  const options = phases.map(({ phase }) => ({ value: phase, label: phaseName(phase) }));
  return (
    <>
      <TextField form={form} name="phase" label={t('members.fields.phase')} optional {...field} />
      {options.length > 0 && <ChipBar options={options} value={value} onChange={onChange} />}
    </>
  );
}
