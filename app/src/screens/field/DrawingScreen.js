import { Trash2, TriangleAlert } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { confirm } from '../../components/dialogs';
import { PdfView } from '../../components/field/PdfView';
import { LoadedScreen } from '../../components/LoadedScreen';
import { ProgressBar } from '../../components/ProgressBar';
import { LoadFailure } from '../../components/QueryState';
import { Screen, usePageStyles } from '../../components/Screen';
import { formatDate, joinParts } from '../../helpers/format';
import { useDrawing, useDrawingFile, useRemoveDrawing } from '../../hooks/field/useDrawings';
import { useHasScreen } from '../../hooks/useScreens';
import { showError, showToast } from '../../libs/toast';

function Sheets({ drawing }) {
  const { t } = useTranslation();
  const page = usePageStyles();
  const file = useDrawingFile(drawing);
  const [failure, setFailure] = useState(null);

  if (failure) {
    const error = failure.code === 'network' ? failure : { code: 'unreadable_pdf' };
    return <LoadFailure error={error} onRetry={() => setFailure(null)} />;
  }
  if (file.data) return <PdfView file={file.data} label={drawing.drawingNo} onError={setFailure} />;
  if (file.error) return <LoadFailure error={file.error} onRetry={file.refetch} retrying={file.isFetching} />;
  return (
    <View style={page.content}>
      <ProgressBar value={file.progress} label={t('field.downloading')} />
    </View>
  );
}

export default function DrawingScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useDrawing(route.params.drawingId);
  const mayRemove = useHasScreen('UploadDrawings');
  const removal = useRemoveDrawing();

  async function remove({ id, drawingNo, revision }) {
    const title = t('field.removeDrawingAsk', { drawingNo, revision });
    const message = t('field.removeDrawingHint');
    if (!(await confirm({ title, message, confirmLabel: t('common.remove'), danger: true }))) return;
    await removal.mutateAsync(id);
    showToast(t('field.drawingRemoved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  const outdated = ({ id, revision }) => (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('field.outdated')}
      message={t('field.latestIs', { revision })}
      action={{ label: t('field.openLatest'), onPress: () => navigation.setParams({ drawingId: id }) }}
    />
  );
  return (
    <LoadedScreen query={query} title={t('field.drawing')}>
      {(drawing) => (
        <Screen
          scroll={false}
          title={drawing.drawingNo}
          subtitle={joinParts(t('field.rev', { revision: drawing.revision }), formatDate(drawing.issuedOn))}
          actions={[
            mayRemove && {
              icon: Trash2,
              label: t('field.removeDrawing'),
              onPress: () => remove(drawing).catch(showError),
            },
          ]}
          top={!drawing.isLatest && outdated(drawing.latest)}
        >
          <Sheets key={drawing.id} drawing={drawing} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
