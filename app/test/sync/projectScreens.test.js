import { toColumns } from '@portal/rules/production/feed.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { projectsApi } from '../../src/api/projectsApi';
import ProjectOverviewScreen from '../../src/screens/production/ProjectOverviewScreen';
import ProjectScreen from '../../src/screens/production/ProjectScreen';
import { sessionEnding } from '../../src/sync/session';
import { renderScreen, someone } from '../kit/renderScreen';

jest.mock(
  'expo-file-system',
  () => require('./kit/nativeModules').nativeModules({ files: new Map() })['expo-file-system'],
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('../../src/api/projectsApi');

const member = (serial, mark, stage, more) => ({
  ...{ id: `m${serial}`, serial, mark, stage, drawingNo: mark, weightKg: 100, interchangeable: true },
  ...{ profile: null, phase: null, plannedShipDate: '2020-01-06', ...more },
});
const members = [member(1, 'B-10', 'planned'), member(2, 'B-2', 'shipped', { shippedOn: '2020-01-08' })];
const show = (Screen, roles) =>
  renderScreen(Screen, { user: someone({ roles }), params: { projectId: 'p' } });

beforeEach(() => {
  jest.useFakeTimers();
  projectsApi.activity.mockResolvedValue({ items: [] });
  projectsApi.changesSince.mockResolvedValue({
    ...{ epoch: '1', version: 1, full: true, project: { id: 'p', code: 'P-1', name: 'Footbridge' } },
    ...{ members: toColumns(members), removedIds: [], shipments: [], removedShipmentIds: [] },
  });
});
afterEach(() => act(() => sessionEnding.emit()));

test('a ticked member moves at once, and Undo takes it back', async () => {
  await show(ProjectScreen, ['production.view', 'field.write']);
  fireEvent.press(await screen.findByLabelText('Select B-10'));
  fireEvent.press(screen.getByLabelText('Mark fabricated'));
  await screen.findByLabelText('Fabricated 1');
  fireEvent.press(await screen.findByText('Undo'));
  expect(await screen.findByLabelText('Fabricated 0')).toBeTruthy();
});

test('the back button ends a selection before it leaves the screen', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await show(ProjectScreen, ['production.view', 'field.write']);
  fireEvent.press(await screen.findByLabelText('Select B-10'));
  expect(screen.getByLabelText('Mark fabricated')).toBeTruthy();
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.queryByLabelText('Mark fabricated')).toBeNull();
});

test('someone who may only look gets no tick boxes', async () => {
  await show(ProjectScreen, ['production.view']);
  await screen.findByText('B-10');
  expect(screen.queryByLabelText('Select B-10')).toBeNull();
});

test('the overview draws its chart', async () => {
  await show(ProjectOverviewScreen, ['production.view']);
  await screen.findByText('2 due by today');
  const plot = screen.root.findAll((node) => node.props['aria-hidden'] && node.props.onLayout)[0];
  await act(() => plot.props.onLayout({ nativeEvent: { layout: { width: 330 } } }));
  expect(
    screen.root.findAll((node) => node.type === 'RNSVGPath' && node.props.d).length,
  ).toBeGreaterThanOrEqual(2);
});
