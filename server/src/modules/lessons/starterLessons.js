import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

const text = readFileSync(new URL('starterLessons.txt', import.meta.url), 'utf8');
// No quoting: the sentences have quotation marks of their own.
const { data: rows } = Papa.parse(text, {
  delimiter: '|',
  quoteChar: '\0',
  header: true,
  skipEmptyLines: true,
});

/** The right answer's place depends only on the question, so it is the same for everyone and every start. */
function ask(q, right, wrong) {
  const answer =
    createHash('sha256')
      .update(q + right)
      .digest()[0] %
    (wrong.length + 1);
  return { q, options: wrong.toSpliced(answer, 0, right), answer };
}

export const STARTER_LESSONS = rows.map((row, index) => {
  const word = row['The word'];
  const others = (column) => [17, 41].map((step) => rows[(index + step) % rows.length][column]);
  return {
    sentence: row.Sentence,
    meaning: row.Meaning,
    example: row.Example,
    quiz: [
      ask(`What does "${word}" mean here?`, row['Word means'], others('Word means')),
      ask(
        `Complete the example: ${row.Example.replace(new RegExp(word, 'i'), '____')}`,
        word,
        others('The word'),
      ),
      ask(row.Question, row.Right, [row.Wrong, row['Also wrong']]),
    ],
  };
});
