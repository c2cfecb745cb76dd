import { ChevronDown } from 'lucide-react-native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useField } from '../../hooks/useField';
import { ChoiceSheet } from '../ChoiceSheet';
import { Segments } from '../Segments';
import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';

/** A choice in a `ChoiceSheet`, whose props it takes; `segments` shows two to four options in place. */
export function ChoiceField({
  form,
  name,
  label,
  optional,
  hint,
  placeholder,
  disabled,
  segments,
  options = [],
  onChange,
  style,
  ...sheet
}) {
  const field = useField(form, name);
  const [open, setOpen] = useState(false);
  // A search on the server replaces the options, but what was chosen must keep its name.
  const [labels] = useState(() => new Map());
  options.forEach((option) => labels.set(option.value, option.label));
  const chosen = sheet.multiple ? (field.value ?? []) : [field.value];

  function change(value, option) {
    field.onChange(value);
    onChange?.(value, option);
  }

  function openSheet() {
    Keyboard.dismiss();
    sheet.onSearch?.('');
    setOpen(true);
  }

  return (
    <FieldFrame {...{ label, optional, hint, style }} error={field.error}>
      {segments ? (
        <Segments label={label} options={options} value={field.value} onChange={change} />
      ) : (
        <PickerBox
          {...{ label, placeholder, disabled }}
          ref={field.ref}
          icon={ChevronDown}
          text={chosen
            .map((value) => labels.get(value))
            .filter(Boolean)
            .join(', ')}
          invalid={Boolean(field.error)}
          onPress={openSheet}
          onClear={optional && !sheet.multiple ? () => change(null) : undefined}
        />
      )}
      <ChoiceSheet
        {...sheet}
        visible={open}
        title={label}
        options={options}
        value={field.value}
        onChange={change}
        onClose={() => setOpen(false)}
      />
    </FieldFrame>
  );
}
