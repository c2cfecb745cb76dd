import { useMemo } from 'react';
import { paintMembers } from '../../helpers/model/painting';
import { useTheme } from '../../hooks/useTheme';
import { COLOURINGS } from './colourings';

/** `{paint, legend, shown}` for the chosen colouring. A replay, which gives `stageOf`, is always by stage. */
export function usePainting({ members, shipments }, view, stageOf, today) {
  const theme = useTheme();
  const { focused, groups, hiddenIds, hideOthers, showSurroundings } = view;
  const name = stageOf ? 'stage' : view.colouring;
  const shipmentId = view.focus?.filter?.shipmentId;
  return useMemo(
    () =>
      paintMembers({
        members,
        focused,
        colouring: COLOURINGS[name]({ theme, members, shipments, shipmentId, stageOf, today }),
        contextColor: theme.viewer.context,
        view: { groups, hiddenIds, hideOthers, showSurroundings },
      }),
    [
      name,
      theme,
      members,
      shipments,
      shipmentId,
      stageOf,
      today,
      focused,
      groups,
      hiddenIds,
      hideOthers,
      showSurroundings,
    ],
  );
}
