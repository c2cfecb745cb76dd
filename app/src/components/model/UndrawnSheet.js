import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { MemberRow } from '../production/MemberRow';
import { Sheet } from '../Sheet';

const PAGE = 40;

/** The members that the picture cannot show. */
export function UndrawnSheet({ members, onChoose, onClose }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);
  function choose(member) {
    onClose();
    onChoose([member]);
  }
  return (
    <Sheet
      flush
      title={t('model.undrawnCount', { count: members.length })}
      subtitle={t('model.undrawnHint')}
      onClose={onClose}
    >
      {members.slice(0, shown).map((member) => (
        <MemberRow key={member.id} member={member} onPress={choose} />
      ))}
      {members.length > shown && (
        <Button variant="link" title={t('model.showMore')} onPress={() => setShown(shown + PAGE)} />
      )}
    </Sheet>
  );
}
