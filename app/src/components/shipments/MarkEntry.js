import { useIsFocused } from '@react-navigation/native';
import { Keyboard, KeyboardOff } from 'lucide-react-native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { Input, useInputStyles } from '../Input';

/**
 * Takes a typed mark, or what a handheld scanner types. For the scanner it holds the focus with the
 * keyboard down, and takes it back whenever `refocusOn` changes.
 */
export function MarkEntry({ typing, onTyping, onEnter, refocusOn }) {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const focused = useIsFocused();
  const input = useRef(null);
  const [text, setText] = useState('');

  useEffect(() => {
    if (focused) input.current?.focus();
  }, [focused, typing, refocusOn]);

  function submit(event) {
    // A scanner types faster than state settles.
    onEnter(event.nativeEvent.text);
    input.current.clear();
    setText('');
  }

  return (
    <Input
      // A field that has the focus keeps the keyboard that it opened with.
      key={String(typing)}
      ref={input}
      aria-label={t('scan.typeMark')}
      placeholder={t('scan.typeMark')}
      value={text}
      onChangeText={setText}
      onSubmitEditing={submit}
      onPress={() => onTyping(true)}
      onClick={() => onTyping(true)}
      inputMode={typing ? 'text' : 'none'}
      submitBehavior="submit"
      blurOnSubmit={false}
      enterKeyHint="go"
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={200}
      end={
        <IconButton
          icon={typing ? KeyboardOff : Keyboard}
          label={t(typing ? 'scan.hideKeyboard' : 'scan.showKeyboard')}
          onPress={() => onTyping(!typing)}
          style={styles.endButton}
        />
      }
    />
  );
}
