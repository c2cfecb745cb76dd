import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../QueryState';
import { RowGroup } from '../RowGroup';
import { MarkRow } from './MarkRow';
import { MemberRow } from './MemberRow';

const MOST_MARKS = 20;

/** What `useMarkSearch` found across projects. */
export function MarkResults({ query }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  function renderMark(pieces) {
    const [{ id, mark, projectId, projectName, pieceCount }] = pieces;
    if (pieceCount === 1) {
      const open = () => navigate('Member', { memberId: id, projectId });
      return <MemberRow key={id} member={pieces[0]} subtitle={projectName} onPress={open} />;
    }
    return (
      <MarkRow
        key={id}
        pieces={pieces}
        place={projectName}
        onPress={() => navigate('Members', { projectId, mark })}
      />
    );
  }

  function noteOn({ marks, deviceOnly }) {
    if (deviceOnly) return t('projects.deviceOnly');
    return marks.length > MOST_MARKS ? t('projects.moreMarks') : undefined;
  }

  return (
    <QueryState compact query={query}>
      {(found) => (
        <RowGroup label={t('members.title')} note={noteOn(found)}>
          {found.marks.slice(0, MOST_MARKS).map(renderMark)}
        </RowGroup>
      )}
    </QueryState>
  );
}
