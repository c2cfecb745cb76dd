import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { errorText } from '../../helpers/errors';
import { formatDateTime, joinParts } from '../../helpers/format';
import { useDrawings } from '../../hooks/field/useDrawings';
import { useInspections, usePhotos } from '../../hooks/field/useRecords';
import { Button } from '../Button';
import { Card } from '../Card';
import { Inline } from '../Inline';
import { Pill } from '../Pill';
import { Loading } from '../QueryState';
import { RowGroup } from '../RowGroup';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';
import { DrawingRow } from './DrawingRow';
import { PhotoRow } from './PhotoRow';
import { QueuedState } from './QueuedState';

const TONES = { pass: 'success', fail: 'danger', hold: 'warning' };

const photoRows = (photos) => photos.map((photo) => <PhotoRow key={photo.id} photo={photo} />);

function InspectionCard({ item, result, values, remarks, photos = [], inspectorName, at, entry }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Inline spread align="flex-start">
        <Text variant="strong" style={styles.grow}>
          {item}
        </Text>
        <Pill tone={TONES[result]} label={t(`field.results.${result}`)} />
      </Inline>
      {values.map(({ name, value, unit }, place) => (
        <Text key={place}>{`${name}: ${value} ${unit}`}</Text>
      ))}
      {Boolean(remarks) && <Text selectable>{remarks}</Text>}
      <Text variant="caption">{joinParts(inspectorName, formatDateTime(at))}</Text>
      {entry && <QueuedState entry={entry} />}
      <RowGroup>{photoRows(photos)}</RowGroup>
    </Card>
  );
}

function Section({ title, empty, list, children }) {
  const { t } = useTranslation();
  const note = list.data ? list.items.length === 0 && empty : list.error && errorText(list.error);
  return (
    <>
      <SectionTitle title={title} />
      {children}
      {list.isPending && <Loading compact />}
      {Boolean(note) && <Text color="muted">{note}</Text>}
      {list.hasNextPage && (
        <Button
          variant="neutral"
          title={t('field.older')}
          loading={list.isFetching}
          onPress={list.loadMore}
        />
      )}
    </>
  );
}

function LatestDrawing({ projectId, drawingNo }) {
  const [latest] = useDrawings(projectId, { drawingNo }).items;
  return <RowGroup>{latest && <DrawingRow drawing={latest} />}</RowGroup>;
}

/** A member's drawing, inspections and photos, with those that are still queued. */
export function MemberRecords({ projectId, member }) {
  const { t } = useTranslation();
  const inspections = useInspections(projectId, member.id);
  const photos = usePhotos(projectId, member.id);
  const inspected = new Set(inspections.items.flatMap(({ photoIds }) => photoIds));
  const others = photos.items.filter(({ id }) => !inspected.has(id));
  return (
    <>
      {Boolean(member.drawingNo) && <LatestDrawing projectId={projectId} drawingNo={member.drawingNo} />}
      <Section title={t('field.inspections')} empty={t('field.noInspections')} list={inspections}>
        {inspections.items.map((inspection) => (
          <InspectionCard key={inspection.id} {...inspection} />
        ))}
      </Section>
      {(others.length > 0 || photos.items.length === 0 || photos.hasNextPage) && (
        <Section title={t('field.photos')} empty={t('field.noPhotos')} list={photos}>
          <RowGroup>{photoRows(others)}</RowGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
