import { LONGEST_TODO, MOST_STEPS } from '@portal/rules/schedule/todos.js';
import { Plus, X } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../hooks/useTheme';
import { newId } from '../../libs/ids';
import { FieldFrame } from '../form/FieldFrame';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';
import { Input } from '../Input';
import { RowGroup } from '../RowGroup';
import { TickBox } from '../TickBox';
import { LiveInput } from './LiveInput';

/** `onChange` gets a function from the steps as they are then to the new ones. */
export function Checklist({ steps, onChange, delayMs }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const edit = (id, changes) =>
    onChange((list) => list.map((step) => (step.id === id ? { ...step, ...changes } : step)));

  function add() {
    const step = { id: newId().slice(-12), text: text.trim(), done: false };
    setText('');
    if (step.text) onChange((list) => [...list, step]);
  }

  return (
    <FieldFrame label={t('todos.checklist')}>
      <RowGroup>
        {steps.map((step, index) => (
          <Inline key={step.id} style={styles.step}>
            <TickBox label={step.text} checked={step.done} onChange={(done) => edit(step.id, { done })} />
            <LiveInput
              required
              aria-label={t('todos.step', { number: index + 1 })}
              maxLength={LONGEST_TODO.step}
              value={step.text}
              onSave={(changed) => edit(step.id, { text: changed })}
              delayMs={delayMs}
              style={[styles.bare, styles.text]}
              inputStyle={step.done && styles.done}
            />
            <IconButton
              icon={X}
              size={18}
              color="muted"
              label={t('todos.removeStep', { text: step.text })}
              onPress={() => onChange((list) => list.filter(({ id }) => id !== step.id))}
            />
          </Inline>
        ))}
        {steps.length < MOST_STEPS && (
          <Input
            key="add"
            icon={Plus}
            aria-label={t('todos.addStep')}
            placeholder={t('todos.addStep')}
            maxLength={LONGEST_TODO.step}
            value={text}
            onChangeText={setText}
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={add}
            onBlur={add}
            style={[styles.bare, styles.add]}
          />
        )}
      </RowGroup>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  step: { gap: 0, paddingHorizontal: space.xs },
  bare: { borderWidth: 0 },
  text: { flex: 1, paddingHorizontal: 2 },
  add: { paddingLeft: space.lg, gap: 15 },
  done: { color: colors.muted, textDecorationLine: 'line-through' },
}));
