import { parseBody } from '@portal/rules/notices/formatting.js';
import i18next from 'i18next';
import { useMemo } from 'react';
import { Linking, Text as Span, View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { showError } from '../../libs/toast';
import { confirm } from '../dialogs';
import { Text } from '../Text';

const INDENT = 20;
const DEEPEST = 4;

// Words can hide where a link leads, so the address is shown first unless it is the words.
async function follow({ href, text }) {
  const plain = href === text || href === `mailto:${text}`;
  if (
    plain ||
    (await confirm({
      title: i18next.t('notices.openLink'),
      message: href,
      confirmLabel: i18next.t('notices.open'),
    }))
  ) {
    await Linking.openURL(href).catch(showError);
  }
}

function Block({ block: { heading, quoted, depth, markers, spans }, tight }) {
  const styles = useStyles();
  const indent = Math.min(depth - markers.length, DEEPEST) * INDENT;
  return (
    <View style={[styles.block, tight && styles.tight, quoted && styles.quoted]}>
      <View style={{ width: indent }} />
      {markers.length > 0 && <Text style={[styles.words, styles.marker]}>{markers.join(' ')}</Text>}
      <Text
        selectable
        variant={heading ? 'heading' : 'body'}
        heading={heading && 3}
        style={[styles.fill, !heading && styles.words]}
      >
        {spans.map((span, index) => (
          <Span
            key={index}
            style={[span.bold && styles.bold, span.italic && styles.italic, span.href && styles.link]}
            {...(span.href && { role: 'link', onPress: () => follow(span) })}
          >
            {span.text}
          </Span>
        ))}
      </Text>
    </View>
  );
}

/** A notice's body, drawn as native text. */
export default function FormattedText({ text }) {
  const blocks = useMemo(() => parseBody(text), [text]);
  return (
    <View>
      {blocks.map((block, index) => (
        <Block
          key={index}
          block={block}
          tight={index === 0 || blocks[index - 1].heading || (block.depth > 0 && blocks[index - 1].depth > 0)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  block: { flexDirection: 'row', marginTop: space.md },
  tight: { marginTop: space.xs },
  quoted: { borderLeftWidth: 3, borderLeftColor: colors.brand, paddingLeft: space.md },
  words: { fontSize: 16, lineHeight: 25 },
  marker: { minWidth: INDENT, paddingRight: 6 },
  fill: { flex: 1 },
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
