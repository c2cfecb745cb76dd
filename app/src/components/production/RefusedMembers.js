import { compareMarks } from '@portal/rules/production/marks.js';
import { groupsOf } from '@portal/rules/production/steps.js';
import { errorText } from '../../helpers/errors';
import { useProjectStore } from '../../hooks/production/useProjectStore';
import { Text } from '../Text';
import { pieceName } from './memberTexts';

/** Which members of a queued change the server turned down, by cause. */
export function RefusedMembers({ projectId, refusals }) {
  const { byId } = useProjectStore(projectId);
  return groupsOf(refusals, ({ code }) => code).map((group) => {
    const members = group.map(({ memberId }) => byId?.(memberId)).filter(Boolean);
    const names = members.map(pieceName).sort(compareMarks).join(', ');
    return (
      <Text key={group[0].code} variant="caption" color="text">
        {names && `${names}: `}
        {errorText({ code: group[0].code })}
      </Text>
    );
  });
}
