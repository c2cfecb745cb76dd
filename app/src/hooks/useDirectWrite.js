import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { pause } from '../helpers/concurrency';
import { newId } from '../libs/ids';
import { refreshTopic } from '../sync/topics';

const LONGEST_REFRESH_MS = 1500;

/**
 * A write that needs the server's answer now: `write(variables, {idempotencyKey})`. Trying the same
 * thing again after a lost reply reuses the key, so it happens once. `topics` is a list, or a function
 * of the answer and the variables.
 */
export function useDirectWrite({ write, topics = [], ...options }) {
  const unanswered = useRef(null);
  return useMutation({
    ...options,
    async mutationFn(variables) {
      const content = JSON.stringify(variables ?? null);
      if (unanswered.current?.content !== content) unanswered.current = { content, idempotencyKey: newId() };
      const answer = await write(variables, { idempotencyKey: unanswered.current.idempotencyKey });
      unanswered.current = null;
      const changed = typeof topics === 'function' ? topics(answer, variables) : topics;
      await Promise.race([
        Promise.all(changed.map((topic) => refreshTopic(topic))),
        pause(LONGEST_REFRESH_MS),
      ]);
      return answer;
    },
  });
}
