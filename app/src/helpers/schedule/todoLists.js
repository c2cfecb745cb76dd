const compare = (a, b) => (a < b ? -1 : Number(a > b));

const inWorkingOrder = (a, b) =>
  compare(a.due ?? '~', b.due ?? '~') ||
  b.starred - a.starred ||
  compare(a.time ?? '~', b.time ?? '~') ||
  compare(a.createdAt, b.createdAt);

function sectionOf({ done, due }, today) {
  if (done) return 'done';
  if (!due) return 'undated';
  return due < today ? 'overdue' : due === today ? 'today' : 'upcoming';
}

export function todoSections(todos, today) {
  const sections = { overdue: [], today: [], upcoming: [], undated: [], done: [] };
  for (const todo of [...todos].sort(inWorkingOrder)) sections[sectionOf(todo, today)].push(todo);
  sections.done.sort((a, b) => compare(b.doneAt, a.doneAt));
  return sections;
}

/** A day's to-dos, the done ones last. Today also carries what is overdue. */
export const todosOn = (todos, date, today) =>
  todos
    .filter(({ due, done }) => due === date || (date === today && !done && due && due < today))
    .sort((a, b) => a.done - b.done || inWorkingOrder(a, b));

export function hasWords(texts, search) {
  const text = texts.join(' ').toLowerCase();
  return search
    .normalize()
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.includes(word));
}

export const findTodos = (todos, search) =>
  todos
    .filter(({ title, notes, link, checklist }) =>
      hasWords([title, notes, link?.label, ...checklist.map(({ text }) => text)], search),
    )
    .sort((a, b) => a.done - b.done || inWorkingOrder(a, b));
