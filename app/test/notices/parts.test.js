import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Image, Linking } from 'react-native';
import { PictureViewer } from '../../src/components/attachments/PictureViewer';
import FormattedText from '../../src/components/notices/FormattedText';
import { alertLine } from '../../src/helpers/alertText';
import { applyFormat } from '../../src/helpers/notices/editing';
import { renderScreen } from '../kit/renderScreen';

/** Presses a toolbar button on a text whose selection is between « and ». */
function press(format, marked) {
  const selection = { start: marked.indexOf('«'), end: marked.indexOf('»') - 1 };
  const { text, selection: after } = applyFormat(format, marked.replace(/[«»]/g, ''), selection);
  return `${text.slice(0, after.start)}«${text.slice(after.start, after.end)}»${text.slice(after.end)}`;
}

test.each([
  ['bold', 'No «lifts »today', 'No **lifts** «»today'],
  ['bold', 'No **«lifts»**', 'No «lifts»'],
  ['bold', 'No «»', 'No **«»**'],
  ['bold', '**lifts«»**', '**lifts**«»'],
  ['bold', '«- a\n\n- b»', '- **a**\n\n- **b**«»'],
  ['numbers', 'x\n- «a\nb\n»c', 'x\n1. a\n2. b«»\nc'],
  ['bullets', '- a«»', 'a«»'],
  ['heading', '«»\nb', '## «»\nb'],
])('%s on %j', (format, before, after) => expect(press(format, before)).toBe(after));

test('a link that hides its address shows it before opening', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderScreen(() => <FormattedText text="**Stop** <b>and</b> see [the form](https://a.example/f)" />);
  expect(screen.getByText('Stop')).toHaveStyle({ fontWeight: '700' });
  expect(screen.getByText('<b>and</b> see')).toBeTruthy();

  fireEvent.press(screen.getByRole('link', { name: 'the form' }));
  await screen.findByText('https://a.example/f');
  expect(openURL).not.toHaveBeenCalled();
  await fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  await screen.findByText('Stop');
  expect(openURL).toHaveBeenCalledWith('https://a.example/f');
});

test('the full view opens at the chosen picture, and fits it again when the phone is turned', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, give) => give(800, 600));
  const turnTo = (width, height) =>
    act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
  const pictures = ['a.jpg', 'b.jpg'].map((name) => ({ name, uri: `file:///${name}` }));
  await renderScreen(() => <PictureViewer pictures={pictures} index={1} onClose={() => {}} />);
  expect(await screen.findByText('2 / 2 · b.jpg')).toBeTruthy();
  turnTo(400, 900);
  expect(screen.getByLabelText('b.jpg')).toHaveStyle({ width: 400, height: 300 });
  turnTo(900, 450);
  expect(screen.getByLabelText('b.jpg')).toHaveStyle({ width: 600, height: 450 });
});

test('an alert of a kind that this app does not know is named by its category', () => {
  expect(alertLine({ kind: 'notice.posted', category: 'notice' })).toBe('New notice');
  expect(alertLine({ kind: 'something.new', category: 'schedule' })).toBe('Schedule');
});
