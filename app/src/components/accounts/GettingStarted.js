import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { Building2, Check, Factory, QrCode, Users } from 'lucide-react-native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useChecklistHidden } from '../../hooks/accounts/useGettingStarted';
import { useCompany } from '../../hooks/accounts/useOrganisation';
import { useAbilities } from '../../hooks/accounts/useSession';
import { useHasScreen } from '../../hooks/useScreens';
import { openLink } from '../../libs/links';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { SectionTitle } from '../SectionTitle';

function Checklist({ onHide }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasProduction = useHasScreen('Production');
  const { data, refetch } = useCompany();
  const recount = useCallback(() => void refetch({ cancelRefetch: false }), [refetch]);
  useFocusEffect(recount);
  if (!data) return null;

  const { departments, people, projects } = data.counts;
  const steps = [
    {
      name: 'departments',
      icon: Building2,
      done: departments > 1,
      open: () => navigation.navigate('Departments'),
    },
    { name: 'people', icon: Users, done: people > 1, open: () => navigation.navigate('People') },
    hasProduction && {
      name: 'project',
      icon: Factory,
      done: projects > 0,
      open: () => openLink('/production'),
    },
  ].filter(Boolean);
  if (steps.every(({ done }) => done)) return null;

  return (
    <>
      <SectionTitle
        title={t('accounts.start.title')}
        link={{ label: t('accounts.start.hide'), onPress: onHide }}
      />
      <RowGroup>
        {steps.map(({ name, icon, done, open }) => (
          <Row
            key={name}
            icon={done ? Check : icon}
            tone={done ? 'success' : 'accent'}
            title={t(`accounts.start.${name}`)}
            subtitle={done ? t('common.done') : t(`accounts.start.${name}Hint`)}
            onPress={open}
          />
        ))}
        <Row
          icon={QrCode}
          tone="info"
          title={t('accounts.connect.title')}
          subtitle={t('accounts.connect.menuHint')}
          onPress={() => navigation.navigate('ConnectPhone')}
        />
      </RowGroup>
    </>
  );
}

/** Leads a new company's admin to departments, people and the first project, until all three exist. */
export function GettingStarted() {
  const { administer } = useAbilities();
  const { hidden, hide } = useChecklistHidden();
  return administer && !hidden ? <Checklist onHide={hide} /> : null;
}
