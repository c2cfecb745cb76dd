import { createSignal } from '../../helpers/signal';

const answers = createSignal();

/**
 * Runs `handler(answer, entry)` when the server accepts an entry whose kind starts with `kindPrefix`,
 * before the entry leaves the outbox. If the answer holds a partial refusal, the handler returns it as
 * `{code, message?, details?}`, and the entry stays to show it.
 */
export const onAnswer = (kindPrefix, handler) =>
  answers.on((answer, entry) => (entry.kind.startsWith(kindPrefix) ? handler(answer, entry) : undefined));

export const refusalIn = async (answer, entry) =>
  (await answers.emit(answer, entry)).find((each) => each?.code);
