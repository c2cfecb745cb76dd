import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { askReason, confirm } from '../../src/components/dialogs';
import { QueryList } from '../../src/components/QueryList';
import { Row } from '../../src/components/Row';
import { Screen } from '../../src/components/Screen';
import { showToast } from '../../src/libs/toast';
import { renderScreen } from '../kit/renderScreen';

const press = (name) => fireEventAsync.press(screen.getByRole('button', { name }));

const showList = (query) =>
  renderScreen(() => (
    <Screen title="Loads" scroll={false}>
      <QueryList
        query={query}
        empty={{ title: 'No loads' }}
        renderItem={({ item }) => <Row title={item.id} />}
      />
    </Screen>
  ));

test.each([
  ['nothing', { data: { items: [] } }, 'No loads'],
  ['no signal', { error: { status: 0, code: 'network' } }, 'No connection'],
  ['a refusal', { error: { status: 403, code: 'forbidden' } }, 'No longer available'],
  [
    'kept data and no signal',
    { data: { items: [{ id: 'Load 14' }] }, error: { code: 'network' } },
    'Load 14',
  ],
])('a list with %s says so', async (_name, query, text) => {
  await showList(query);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a list that failed can be tried again', async () => {
  const refetch = jest.fn();
  await showList({ error: { status: 500, message: 'stack trace' }, refetch });
  expect(screen.queryByText('stack trace')).toBeNull();
  await press('Try again');
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('a question resolves to the answer, and a reason cannot be blank', async () => {
  await renderScreen(() => null);
  const answers = [];
  await act(async () => void confirm({ title: 'Delete?' }).then((answer) => answers.push(answer)));
  await press('Cancel');
  await act(async () => void askReason({ title: 'Move back' }).then((answer) => answers.push(answer)));
  await fireEventAsync.changeText(screen.getByLabelText('Reason'), '  ');
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  await fireEventAsync.changeText(screen.getByLabelText('Reason'), ' Wrong piece ');
  await press('Confirm');
  expect(answers).toEqual([false, 'Wrong piece']);
});

test('a toast offers Undo once', async () => {
  jest.useFakeTimers();
  await renderScreen(() => null);
  const undo = jest.fn();
  await act(async () => showToast('Marked painted', { undo }));
  await press('Undo');
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Marked painted')).toBeNull();
});
