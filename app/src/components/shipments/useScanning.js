import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { errorText } from '../../helpers/errors';
import { buzz } from '../../libs/buzz';
import { isOnline } from '../../redux/store';
import { findScanned } from '../../sync/production/findScanned';
import { showActions } from '../dialogs';

const OUT_OF_VIEW_MS = 2000;
const MOST_RESULTS = 50;

/**
 * Turns labels and typed marks into `results`, newest first. `act(match)` gives each result (see
 * scanActions.js), or nothing. Scans are handled one at a time, so each sees the one before it.
 */
export function useScanning(projectId, act) {
  const { t } = useTranslation();
  const [results, setResults] = useState([]);
  const line = useRef({ turn: Promise.resolve(), count: 0, lastSeen: new Map() });

  function inTurn(title, work, replacing) {
    const turn = async () => {
      const result = await work().catch((error) => ({ verdict: 'wrong', title, message: errorText(error) }));
      if (!result) return;
      buzz(result.verdict);
      AccessibilityInfo.announceForAccessibility(`${result.title}. ${result.message}`);
      const key = (line.current.count += 1);
      setResults((before) =>
        [{ ...result, key }, ...before.filter((other) => other.key !== replacing)].slice(0, MOST_RESULTS),
      );
    };
    line.current.turn = line.current.turn.then(turn);
  }

  async function handle(text, fromCamera) {
    const { isLabel, matches } = await findScanned(text, projectId);
    if (matches.length === 1) return act(matches[0]);
    if (matches.length === 0) {
      const cause = isLabel ? 'unknownLabel' : fromCamera ? 'notALabel' : 'unknownMark';
      const message = t(`scan.${!isOnline() && (isLabel || !projectId) ? 'notOnDevice' : cause}`);
      return { verdict: 'wrong', title: isLabel || fromCamera ? t('scan.unknown') : text, message };
    }
    const actions = matches.map(({ view, pieces }) => ({
      label: pieces[0].mark,
      hint: view.project.name,
      onPress: () => inTurn(text, () => act({ view, pieces })),
    }));
    buzz('warning');
    showActions({ title: t('scan.which'), actions });
    return undefined;
  }

  return {
    results,
    onTyped: (text) => text.trim() && inTurn(text, () => handle(text.trim(), false)),

    /** The camera reports a label many times a second. It counts again only after it was out of view. */
    onCode(text) {
      const [{ lastSeen }, now] = [line.current, Date.now()];
      const isNew = !(now - lastSeen.get(text) < OUT_OF_VIEW_MS);
      lastSeen.set(text, now);
      if (isNew) inTurn(t('scan.unknown'), () => handle(text, true));
    },

    undo({ key, title, undo }) {
      setResults((before) =>
        before.map((result) => (result.key === key ? { ...result, undo: undefined } : result)),
      );
      inTurn(title, () => undo().then(() => ({ verdict: 'already', title, message: t('scan.undone') })), key);
    },

    override: ({ key, title, override }) => inTurn(title, override, key),
  };
}
