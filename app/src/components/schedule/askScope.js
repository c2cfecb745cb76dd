import i18next from 'i18next';
import { showActions } from '../dialogs';

/** Asks which occurrences of a series are meant. Resolves to one of `scopes`, or to undefined if dismissed. */
export async function askScope({ scopes = ['this', 'following', 'all'], danger, ...sheet }) {
  let chosen;
  const actions = scopes.map((scope) => ({
    label: i18next.t(`schedule.event.scopes.${scope}`),
    danger,
    onPress: () => (chosen = scope),
  }));
  await showActions({ ...sheet, actions });
  return chosen;
}
