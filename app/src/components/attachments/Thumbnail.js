import { MB } from '@portal/rules/common/files.js';
import { File, FileText, Image as Picture } from 'lucide-react-native';
import { Image, StyleSheet, View } from 'react-native';
import { useStoredFile } from '../../hooks/useStoredFile';
import { makeStyles } from '../../hooks/useTheme';
import { IconTint } from '../IconTint';

// Photos from the app are well under this. A larger picture is fetched only when it is tapped.
const MOST_UNASKED_BYTES = 3 * MB;

export const isPicture = (file) => Boolean(file.contentType?.startsWith('image/'));
export const hasThumbnail = (file) => isPicture(file) && file.size <= MOST_UNASKED_BYTES;

const iconOf = (file) =>
  isPicture(file) ? Picture : file.contentType === 'application/pdf' ? FileText : File;

/** A stored file's picture, or an icon for its kind. `style` gives it a size other than a row's. */
export function Thumbnail({ file, projectId, style }) {
  const styles = useStyles();
  const { data } = useStoredFile(file.key, { projectId, enabled: hasThumbnail(file) });
  return (
    <View style={[styles.frame, style]}>
      {data && isPicture(file) ? (
        <Image
          source={{ uri: data.uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
          alt=""
          aria-hidden
        />
      ) : (
        <IconTint icon={iconOf(file)} tone="info" size={44} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  frame: {
    width: 44,
    height: 44,
    borderRadius: radius.md,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
