import { useField } from '../../hooks/useField';
import { Card } from '../Card';
import { Toggle } from '../Toggle';
import { FieldFrame } from './FieldFrame';

export function ToggleField({ form, name, label, hint, onChange, ...toggle }) {
  const field = useField(form, name);
  function change(value) {
    field.onChange(value);
    onChange?.(value);
  }
  return (
    <FieldFrame error={field.error}>
      <Card flush>
        <Toggle {...toggle} title={label} subtitle={hint} value={field.value} onChange={change} />
      </Card>
    </FieldFrame>
  );
}
