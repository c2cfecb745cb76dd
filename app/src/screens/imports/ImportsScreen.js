import { FileUp } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IMPORT_ICONS, ImportRow } from '../../components/imports/ImportRow';
import { WorkCard } from '../../components/imports/WorkCard';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { errorText } from '../../helpers/errors';
import { useImports, useUploadImport } from '../../hooks/production/useImports';
import { pickDocuments } from '../../libs/documentPicker';

export default function ImportsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const imports = useImports(projectId);
  const upload = useUploadImport(projectId);
  const open = ({ id }) => navigation.navigate('ImportPreview', { importId: id });
  const send = (file) => file && upload.mutate(file, { onSuccess: open });
  const pick = () => pickDocuments().then(([file]) => send(file));

  const header = (
    <>
      {upload.isPending && (
        <WorkCard title={t('imports.uploading')} hint={upload.variables.name} progress={upload.progress} />
      )}
      {upload.isError && (
        <Banner
          tone="danger"
          title={upload.variables.name}
          message={errorText(upload.error)}
          action={
            upload.error.code === 'network'
              ? { label: t('imports.sendAgain'), onPress: () => send(upload.variables) }
              : undefined
          }
        />
      )}
      <RowGroup note={t('imports.previewFirst')}>
        {Object.entries(IMPORT_ICONS).map(([kind, icon]) => (
          <Row
            key={kind}
            icon={icon}
            title={t(`imports.takes.${kind}`)}
            subtitle={t(`imports.takes.${kind}Hint`)}
          />
        ))}
      </RowGroup>
      {imports.items.length > 0 && <SectionTitle title={t('imports.past')} />}
    </>
  );

  return (
    <Screen
      scroll={false}
      title={t('imports.title')}
      footer={<Button icon={FileUp} title={t('imports.pick')} loading={upload.isPending} onPress={pick} />}
    >
      <QueryList
        grouped
        query={imports}
        header={header}
        empty={{ icon: FileUp, title: t('imports.none'), compact: true }}
        renderItem={({ item }) => <ImportRow item={item} onPress={() => open(item)} />}
      />
    </Screen>
  );
}
