import { partnerCompanyInput } from '@portal/rules/accounts/schemas.js';
import { Handshake } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { UnitList } from '../../components/accounts/UnitList';

export default function PartnerCompaniesScreen() {
  const { t } = useTranslation();
  return (
    <UnitList
      resource="partner-companies"
      peopleFilter="partnerCompanyId"
      icon={Handshake}
      schema={partnerCompanyInput}
      blank={{ name: '' }}
      texts={{
        title: t('accounts.partners.title'),
        add: t('accounts.partners.add'),
        empty: t('accounts.partners.empty'),
        emptyHint: t('accounts.partners.emptyHint'),
      }}
    />
  );
}
