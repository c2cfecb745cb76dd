import { useEffect, useRef, useState } from 'react';
import { personalWork } from '../sync/personal';

const ignore = () => {};
const isSecret = (name) => /password/i.test(name);

/** Keeps a form's values on the device for this person as they type, and puts them back next time. */
export function useDraft({ getValues, reset, subscribe }, draftKey) {
  const key = draftKey && `drafts/${draftKey}`;
  const [restored, setRestored] = useState(false);
  const saved = useRef(null);

  useEffect(() => {
    if (!key) return undefined;
    let untouched = true;
    const currentText = () =>
      JSON.stringify(getValues(), (name, value) => (isSecret(name) ? undefined : value));
    saved.current = currentText();

    personalWork.read(key).then((draft) => {
      if (!draft || !untouched) return;
      reset({ ...getValues(), ...draft }, { keepDefaultValues: true });
      setRestored(true);
    }, ignore);

    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ name }) {
        const text = currentText();
        const changed = text !== saved.current;
        saved.current = text;
        // Without a name the form was reset, which is not typing.
        if (!name || !changed) return;
        untouched = false;
        personalWork.write(key, JSON.parse(text)).catch(ignore);
      },
    });
    return () => {
      untouched = false;
      unsubscribe();
    };
  }, [key, getValues, reset, subscribe]);

  async function forget() {
    setRestored(false);
    if (key) await personalWork.remove(key).catch(ignore);
  }

  function discard() {
    reset();
    return forget();
  }

  return { isKept: Boolean(key), restored, forget, discard };
}
