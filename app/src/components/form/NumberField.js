import { useState } from 'react';
import { useField } from '../../hooks/useField';
import { Text } from '../Text';
import { TextField } from './TextField';

const NUMBER = /^-?(([1-9]\d{0,2}(,\d{3})+|\d+)(\.\d*)?|\.\d+)$/;

// What is not plainly a number, such as "1,5", stays text, so that the schema refuses it.
function valueOf(text) {
  const typed = text.trim();
  if (typed === '') return null;
  return NUMBER.test(typed) ? Number(typed.replaceAll(',', '')) : typed;
}

/** Holds a number, or null when empty. `unit` stands after it; `signed` gives a keypad with a minus. */
export function NumberField({ unit, whole, signed, ...props }) {
  const { value, onChange } = useField(props.form, props.name);
  const [typed, setTyped] = useState('');
  const keypad = signed
    ? { keyboardType: 'numbers-and-punctuation' }
    : { inputMode: whole ? 'numeric' : 'decimal' };
  function change(text) {
    setTyped(text);
    onChange(valueOf(text));
  }
  return (
    <TextField
      {...keypad}
      end={unit && <Text color="muted">{unit}</Text>}
      {...props}
      value={valueOf(typed) === value ? typed : String(value ?? '')}
      onChangeText={change}
    />
  );
}
