import { useNavigation } from '@react-navigation/native';
import { calendarDate } from '@portal/rules/schedule/events.js';
import { FileUp, Rss } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LAYERS } from '../../helpers/schedule/layers';
import { useScreens } from '../../hooks/useScreens';
import { Dot } from '../Dot';
import { FieldFrame } from '../form/FieldFrame';
import { MomentInput } from '../form/MomentInput';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { Toggle } from '../Toggle';

export function CalendarOptions({ layers, date, onDate, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const screens = useScreens();
  const [typed, setTyped] = useState(date);
  const has = (screen) => !screen || screens.some(({ name }) => name === screen);

  function goTo(value) {
    setTyped(value);
    if (calendarDate.safeParse(value).success) onDate(value);
  }

  const rowTo = (screen, icon, texts) =>
    has(screen) && (
      <Row
        icon={icon}
        title={t(`${texts}.title`)}
        subtitle={t(`${texts}.menuHint`)}
        onPress={() => {
          onClose();
          navigation.navigate(screen);
        }}
      />
    );

  return (
    <Sheet title={t('schedule.options')} onClose={onClose}>
      <RowGroup label={t('schedule.shown')}>
        {Object.entries(LAYERS)
          .filter(([, { screen }]) => has(screen))
          .map(([name, { tone }]) => (
            <Toggle
              key={name}
              start={<Dot tone={tone} size={12} />}
              title={t(`schedule.layers.${name}`)}
              value={!layers.hidden.includes(name)}
              onChange={(shown) => layers.show(name, shown)}
            />
          ))}
      </RowGroup>
      <FieldFrame label={t('schedule.goTo')}>
        <MomentInput label={t('schedule.goTo')} value={typed} onChange={goTo} />
      </FieldFrame>
      <RowGroup>
        {rowTo('CalendarFeed', Rss, 'schedule.feed')}
        {rowTo('ImportCalendar', FileUp, 'schedule.import')}
      </RowGroup>
    </Sheet>
  );
}
