import i18next from 'i18next';
import { BrickWall, CheckCheck, CopyPlus, Eye, EyeOff, Ghost, ListX } from 'lucide-react-native';

/** The entries behind the header's dots. `shown` is the members that are drawn in full. */
export function viewMenu({ view, shown, isNarrowed, hasSurroundings, undrawnCount, onUndrawn }) {
  const { t } = i18next;
  const { change, hideOthers, showSurroundings } = view;
  return [
    {
      icon: CopyPlus,
      label: t('model.selectSeveral'),
      hint: t('model.selectSeveralHint'),
      onPress: () => change({ selectingSeveral: true }),
    },
    isNarrowed &&
      shown.length > 0 && {
        icon: CheckCheck,
        label: t('model.selectShown'),
        hint: t('members.count', { count: shown.length }),
        onPress: () => view.select(shown),
      },
    isNarrowed && { icon: Eye, label: t('model.showAll'), onPress: view.showEverything },
    isNarrowed && {
      icon: hideOthers ? Ghost : EyeOff,
      label: t(hideOthers ? 'model.ghostOthers' : 'model.hideOthers'),
      onPress: () => change({ hideOthers: !hideOthers }),
    },
    hasSurroundings && {
      icon: BrickWall,
      label: t(showSurroundings ? 'model.hideSurroundings' : 'model.showSurroundings'),
      onPress: () => change({ showSurroundings: !showSurroundings }),
    },
    undrawnCount > 0 && {
      icon: ListX,
      label: t('model.undrawnCount', { count: undrawnCount }),
      onPress: onUndrawn,
    },
  ].filter(Boolean);
}
