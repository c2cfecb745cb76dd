import { CheckCheck, CircleCheck, OctagonX, TriangleAlert } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Button } from '../Button';
import { Inline } from '../Inline';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';

export const VERDICTS = {
  done: { tone: 'success', icon: CircleCheck },
  warning: { tone: 'warning', icon: TriangleAlert },
  already: { tone: 'info', icon: CheckCheck },
  wrong: { tone: 'danger', icon: OctagonX },
};

/** The last result, large enough to read at arm's length, over the earlier ones. */
export function ScanResults({ scanning }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const [last, ...earlier] = scanning.results;
  const { tone, icon: Icon } = VERDICTS[last.verdict];
  const undoOf = (result) =>
    result.undo && (
      <Button compact variant="link" title={t('common.undo')} onPress={() => scanning.undo(result)} />
    );

  return (
    <>
      <View
        role="status"
        style={[styles.last, { backgroundColor: tones[tone].tint, borderColor: tones[tone].solid }]}
      >
        <Inline gap="md">
          <Icon size={36} color={tones[tone].text} />
          <View style={styles.words}>
            <Text variant="title" color={tone}>
              {last.title}
            </Text>
            <Text variant="label" color={tone}>
              {last.message}
            </Text>
          </View>
          {undoOf(last)}
        </Inline>
        {last.override && <Button title={t('scan.loadAnyway')} onPress={() => scanning.override(last)} />}
      </View>
      <RowGroup label={t('scan.earlier')}>
        {earlier.map((result) => (
          <Row
            key={result.key}
            {...VERDICTS[result.verdict]}
            title={result.title}
            subtitle={result.message}
            after={undoOf(result)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  last: { padding: space.lg, gap: space.md, borderRadius: radius.lg, borderWidth: 2 },
  words: { flex: 1, gap: 2 },
}));
