import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { checkText, errorText } from '../helpers/errors';

/** One field of a `useForm` form: `{value, onChange, onBlur, ref, error}`, the error as text to show. */
export function useField({ control, shownFields }, name) {
  const { field, fieldState } = useController({ control, name });

  useEffect(() => {
    shownFields.add(name);
    return () => shownFields.delete(name);
  }, [shownFields, name]);

  const problem = fieldState.error?.root ?? fieldState.error;
  const error = problem?.cause ? errorText(problem.cause) : problem?.message && checkText(problem.message);
  return { ...field, error };
}
