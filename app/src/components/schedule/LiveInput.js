import { useEffect, useRef, useState } from 'react';
import { Input } from '../Input';

/** A text box that saves by itself: `delayMs` after the last key, and on leaving. A `required` one is never saved empty. */
export function LiveInput({ value, onSave, required, delayMs, ...input }) {
  const [typed, setTyped] = useState(null);
  const waiting = useRef(null);

  function flush() {
    const { timer, save } = waiting.current ?? {};
    waiting.current = null;
    clearTimeout(timer);
    return save?.();
  }
  useEffect(() => () => void flush(), []);

  function change(text) {
    setTyped(text);
    clearTimeout(waiting.current?.timer);
    const save = () => (required && !text.trim() ? undefined : onSave(text));
    waiting.current = { save, timer: setTimeout(flush, delayMs) };
    if (!delayMs) flush();
  }

  async function leave() {
    await flush();
    if (!waiting.current) setTyped(null);
  }

  return <Input {...input} value={typed ?? value} onChangeText={change} onBlur={leave} />;
}
