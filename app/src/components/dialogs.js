import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { createSignal } from '../helpers/signal';
import { ActionSheet } from './ActionSheet';
import { Button } from './Button';
import { FieldFrame } from './form/FieldFrame';
import { Input } from './Input';
import { Sheet } from './Sheet';
import { Text } from './Text';

const changed = createSignal();
let current = null;
let opened = 0;

function show(dialog) {
  current = dialog;
  changed.emit();
}

function ask(Dialog, props, dismissed) {
  current?.dismiss();
  return new Promise((resolve) => {
    const answer = (value) => {
      show(null);
      resolve(value);
    };
    opened += 1;
    show({ key: opened, Dialog, props, answer, dismiss: () => answer(dismissed) });
  });
}

function Question({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  disabled,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        variant={danger ? 'danger' : 'primary'}
        title={confirmLabel ?? t('common.confirm')}
        disabled={disabled}
        onPress={onConfirm}
      />
      <Button variant="neutral" title={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {Boolean(message) && <Text color="muted">{message}</Text>}
      {children}
    </Sheet>
  );
}

const Confirmation = ({ answer, ...props }) => <Question {...props} onConfirm={() => answer(true)} />;

function TextQuestion({
  answer,
  label,
  placeholder,
  initial = '',
  optional,
  multiline = true,
  maxLength = 500,
  ...props
}) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const name = label ?? t('common.reason');
  const blocked = !optional && !text.trim();
  const submit = () => !blocked && answer(text.trim());
  return (
    <Question {...props} disabled={blocked} onConfirm={submit}>
      <FieldFrame label={name} optional={optional}>
        <Input
          autoFocus
          aria-label={name}
          {...{ placeholder, multiline, maxLength }}
          value={text}
          onChangeText={setText}
          onSubmitEditing={multiline ? undefined : submit}
        />
      </FieldFrame>
    </Question>
  );
}

/** Resolves to true or false. Takes `{title, message, confirmLabel, cancelLabel, danger}`. */
export const confirm = (props) => ask(Confirmation, props, false);

/** Resolves to the text, or null if cancelled. Also takes `{label, placeholder, initial, optional, multiline}`. */
export const askReason = (props) => ask(TextQuestion, props, null);

/** Opens an `ActionSheet` with no state to keep: `{title, subtitle, actions}`. */
export const showActions = (props) => ask(ActionSheet, props);

export function DialogHost() {
  const dialog = useSyncExternalStore(changed.on, () => current);
  // A question put to one person is never left for the next to answer.
  useEffect(() => () => current?.dismiss(), []);
  if (!dialog) return null;
  return <dialog.Dialog key={dialog.key} {...dialog.props} answer={dialog.answer} onClose={dialog.dismiss} />;
}
