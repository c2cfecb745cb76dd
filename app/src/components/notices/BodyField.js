import { MAX_BODY } from '@portal/rules/notices/schemas.js';
import { Bold, Heading, List, ListOrdered, TextQuote } from 'lucide-react-native';
import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { applyFormat } from '../../helpers/notices/editing';
import { useField } from '../../hooks/useField';
import { FieldFrame } from '../form/FieldFrame';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';
import { Input } from '../Input';

const FORMATS = { bold: Bold, heading: Heading, bullets: List, numbers: ListOrdered, quote: TextQuote };

/** A notice's text, under buttons that put the formatting marks in. */
export function BodyField({ form, name, label }) {
  const { t } = useTranslation();
  const { value, onChange, onBlur, error } = useField(form, name);
  const input = useRef(null);
  const selection = useRef(null);
  // Set for one draw only: a selection that stays controlled fights the keyboard, above all a Korean one.
  const [moveTo, setMoveTo] = useState();

  useLayoutEffect(() => {
    if (!moveTo) return undefined;
    input.current?.focus();
    const frame = requestAnimationFrame(() => setMoveTo(undefined));
    return () => cancelAnimationFrame(frame);
  }, [moveTo]);

  function format(kind) {
    const edit = applyFormat(kind, value, selection.current ?? { start: value.length, end: value.length });
    onChange(edit.text);
    selection.current = edit.selection;
    setMoveTo(edit.selection);
  }

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={value.length > MAX_BODY * 0.9 && `${value.length} / ${MAX_BODY}`}
    >
      <Inline role="toolbar" aria-label={t('notices.write.formatting')} gap="xs" style={styles.toolbar}>
        {Object.entries(FORMATS).map(([kind, icon]) => (
          <IconButton
            key={kind}
            icon={icon}
            size={19}
            color="muted"
            label={t(`notices.write.format.${kind}`)}
            onPress={() => format(kind)}
          />
        ))}
      </Inline>
      <Input
        multiline
        ref={input}
        aria-label={label}
        invalid={Boolean(error)}
        value={value}
        selection={moveTo}
        onChangeText={onChange}
        onBlur={onBlur}
        onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
        inputStyle={styles.text}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginVertical: -6, marginLeft: -4 },
  text: { minHeight: 190, maxHeight: 300 },
});
