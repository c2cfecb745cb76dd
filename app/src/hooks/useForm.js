import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm as useHookForm } from 'react-hook-form';
import { issueText } from '../helpers/errors';
import { useDraft } from './useDraft';

const fieldOf = ({ path }) => (Array.isArray(path) ? path.join('.') : path);

/**
 * react-hook-form on a zod schema, with `submit`, `submitting`, `failure` and `draft` added.
 * When `onSubmit` throws, the server's `issues` go to their fields, as does an error whose code is in
 * `errorFields` (`{code: field}`). Anything else is the `failure` that `FormError` shows.
 */
export function useForm({ schema, draftKey, onSubmit, errorFields = {}, ...options }) {
  const form = useHookForm({ resolver: schema && zodResolver(schema, { error: issueText }), ...options });
  const draft = useDraft(form, draftKey);
  const [failure, setFailure] = useState(null);
  const [waiting, setWaiting] = useState(false);
  const busy = useRef(false);
  const underWay = useRef([]);
  const shownFields = useRef(new Set()).current;

  function report(error) {
    const field = errorFields[error.code];
    const issues = field ? [{ path: field }] : (error.issues ?? []);
    const placed = issues.filter((issue) => shownFields.has(fieldOf(issue)));
    placed.forEach((issue, index) => {
      const cause = issues.length === 1 && error.code !== 'invalid' ? error : undefined;
      form.setError(
        fieldOf(issue),
        { type: 'server', message: issue.message, cause },
        { shouldFocus: index === 0 },
      );
    });
    if (placed.length === 0 || placed.length < issues.length) setFailure(error);
  }

  async function send(values) {
    try {
      await onSubmit(values);
      await draft.forget();
    } catch (error) {
      report(error);
    }
  }

  // A rule broken by a value with no field of its own would otherwise block the form in silence.
  function reportUnplaced(errors) {
    const unplaced = Object.entries(errors).find(([name, error]) => error.message && !shownFields.has(name));
    if (unplaced) setFailure({ message: unplaced[1].message });
  }

  async function submit() {
    if (busy.current) return;
    busy.current = true;
    setFailure(null);
    try {
      if (underWay.current.length > 0) {
        setWaiting(true);
        await Promise.allSettled(underWay.current.splice(0));
        setWaiting(false);
      }
      await form.handleSubmit(send, reportUnplaced)();
    } finally {
      busy.current = false;
    }
  }

  /** `submit` waits for `work`, such as photos that are being shrunk, so that it saves nothing without them. */
  function waitFor(work) {
    underWay.current.push(work);
    return work;
  }

  const submitting = waiting || form.formState.isSubmitting;
  return { ...form, submit, submitting, waitFor, failure, draft, shownFields };
}
