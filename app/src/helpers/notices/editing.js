const LINE_MARK = /^(#{1,6} |[-*+] |\d+[.)] |> )/;
const LINE_MARKS = {
  heading: { pattern: /^#{1,6} /, mark: () => '## ' },
  bullets: { pattern: /^[-*+] /, mark: () => '- ' },
  numbers: { pattern: /^\d+[.)] /, mark: (index) => `${index + 1}. ` },
  quote: { pattern: /^> /, mark: () => '> ' },
};

const replaced = (text, start, end, part) => text.slice(0, start) + part + text.slice(end);
const caretAt = (at) => ({ start: at, end: at });

function toggleBold(text, { start, end }) {
  if (text.slice(0, start).endsWith('**') && text.startsWith('**', end)) {
    const bare = replaced(text, start - 2, end + 2, text.slice(start, end));
    return { text: bare, selection: { start: start - 2, end: end - 2 } };
  }
  if (start === end) {
    // A second press, after typing, steps out of the bold part.
    if (text.startsWith('**', end)) return { text, selection: caretAt(end + 2) };
    return { text: replaced(text, start, end, '****'), selection: caretAt(start + 2) };
  }
  // The stars must touch the words, and cannot span lines or take in a list's marker.
  const part = text
    .slice(start, end)
    .replace(/^([ \t]*(?:#{1,6} |[-*+] |\d+[.)] |> )?)(\S(?:.*\S)?)/gm, '$1**$2**');
  return { text: replaced(text, start, end, part), selection: caretAt(start + part.length) };
}

function toggleLines(text, selection, { pattern, mark }) {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', Math.max(selection.start, selection.end - 1));
  const lines = text.slice(start, end).split('\n');
  const remove = lines.every((line) => pattern.test(line));
  const part = lines
    .map((line, index) => (remove ? '' : mark(index)) + line.replace(LINE_MARK, ''))
    .join('\n');
  return { text: replaced(text, start, end, part), selection: caretAt(start + part.length) };
}

/** What a toolbar button does to a body: `{text, selection}`. */
export const applyFormat = (format, text, selection) =>
  format === 'bold' ? toggleBold(text, selection) : toggleLines(text, selection, LINE_MARKS[format]);
