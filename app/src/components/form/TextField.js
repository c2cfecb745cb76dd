import { useField } from '../../hooks/useField';
import { Input } from '../Input';
import { FieldFrame } from './FieldFrame';

/** Other props go to the `TextInput`. `submits` makes the keyboard's return key submit the form. */
export function TextField({ form, name, label, optional, hint, submits, style, ...input }) {
  const { value, onChange, onBlur, ref, error } = useField(form, name);
  return (
    <FieldFrame {...{ label, optional, hint, error, style }}>
      <Input
        ref={ref}
        aria-label={label}
        invalid={Boolean(error)}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        {...(submits && { enterKeyHint: 'go', onSubmitEditing: form.submit })}
        {...input}
      />
    </FieldFrame>
  );
}
