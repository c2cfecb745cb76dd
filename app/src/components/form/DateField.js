import { useField } from '../../hooks/useField';
import { FieldFrame } from './FieldFrame';
import { MomentInput } from './MomentInput';

/** Holds `YYYY-MM-DD`, or null when empty. `min` and `max` bound the picker. */
export function DateField({ form, name, label, optional, hint, onChange, style, ...input }) {
  const field = useField(form, name);
  function change(value) {
    field.onChange(value);
    onChange?.(value);
  }
  return (
    <FieldFrame {...{ label, optional, hint, style }} error={field.error}>
      <MomentInput
        {...{ label, optional }}
        {...input}
        ref={field.ref}
        value={field.value}
        onChange={change}
        invalid={Boolean(field.error)}
      />
    </FieldFrame>
  );
}
