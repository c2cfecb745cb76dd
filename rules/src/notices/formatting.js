import MarkdownIt from 'markdown-it';
import koreanFriendly from 'markdown-it-cjk-friendly';

const SAFE_LINK = /^(https?:\/\/|mailto:|tel:)/i;
const DEEPEST = 100;
const LINE_BREAKS = ['softbreak', 'hardbreak'];
const STYLES = { strong: 'bold', em: 'italic' };

// Only what is listed here is formatting. HTML and pictures from other sites are not, so they never load.
// Nor are backslashes, which begin network paths and stand for the won sign on Korean keyboards.
const markdown = new MarkdownIt('zero', { html: false, linkify: true, maxNesting: DEEPEST }).enable([
  'blockquote',
  'emphasis',
  'heading',
  'link',
  'linkify',
  'list',
  'newline',
]);
// Plain Markdown would not close the bold in "**30%**입니다".
markdown.use(koreanFriendly);
markdown.validateLink = (url) => SAFE_LINK.test(url);
// Otherwise a file name such as "plan.zip" would become a link.
markdown.linkify.set({ fuzzyLink: false });
// People write "300*200*8" for a plate, so italics take underscores and a lone star stays a star.
const isLoneStar = (token) => token.tag === 'em' && token.markup === '*';

function spansOf(tokens) {
  const spans = [];
  const looks = [{}];
  const add = (text) => text && spans.push({ ...looks.at(-1), text });
  for (const token of tokens) {
    if (isLoneStar(token)) add('*');
    else if (token.nesting < 0) looks.pop();
    else if (token.nesting === 0) add(LINE_BREAKS.includes(token.type) ? '\n' : token.content);
    else if (token.tag === 'a') looks.push({ ...looks.at(-1), href: token.attrGet('href') });
    else looks.push({ ...looks.at(-1), [STYLES[token.tag]]: true });
  }
  return spans;
}

/**
 * A body as flat blocks: `{heading, quoted, depth, markers, spans}`, each span `{text, bold?, italic?, href?}`.
 * List numbers stay as typed, since "2027. 1. 6." is a date in Korean and "3." may follow a gap.
 */
export function parseBody(body) {
  const blocks = [];
  let markers = [];
  const open = { li: 0, blockquote: 0 };
  const add = (spans, heading = false) => {
    blocks.push({ heading, quoted: open.blockquote > 0, depth: open.li, markers, spans });
    markers = [];
  };

  const tokens = markdown.parse(body, {});
  // The parser drops whatever is nested past its limit.
  if (tokens.some((token) => token.level >= DEEPEST - 1)) {
    add([{ text: body }]);
    return blocks;
  }
  tokens.forEach((token, index) => {
    if (token.type === 'list_item_open') markers.push(token.info ? token.info + token.markup : '•');
    if (token.type === 'list_item_close' && markers.length > 0) add([]);
    if (token.tag in open) open[token.tag] += token.nesting;
    if (token.type === 'inline') add(spansOf(token.children), tokens[index - 1].type === 'heading_open');
  });
  return blocks;
}

/** A body without its formatting, on one line. */
export const plainTextOf = (body) =>
  parseBody(body)
    .map(({ markers, spans }) => [...markers, spans.map((span) => span.text).join('')].join(' '))
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
