import { Card } from '../Card';
import { Inline } from '../Inline';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

/** Long work under way. With no `progress` yet, the bar shows work of unknown length. */
export const WorkCard = ({ title, hint, progress }) => (
  <Card style={{ gap: 10 }}>
    <Inline spread>
      <Text variant="strong">{title}</Text>
      {progress > 0 && <Text color="muted">{`${Math.floor(progress * 100)}%`}</Text>}
    </Inline>
    <ProgressBar label={title} value={progress || undefined} />
    <Text variant="caption" color="muted">
      {hint}
    </Text>
  </Card>
);
