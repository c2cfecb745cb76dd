import NetInfo from '@react-native-community/netinfo';
import { getDocumentAsync } from 'expo-document-picker';
import Toast from 'react-native-toast-message';
import { coalesce } from '../../src/helpers/concurrency';
import { pickDocuments } from '../../src/libs/documentPicker';
import { isOnMobileData } from '../../src/libs/network';
import { queryClient } from '../../src/sync/queryClient';
import { refreshTopic } from '../../src/sync/topics';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('NetInfo never tests the connection against another company’s server', async () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  NetInfo.fetch.mockResolvedValueOnce({ type: 'cellular' }).mockResolvedValueOnce({ type: 'wifi' });
  expect([await isOnMobileData(), await isOnMobileData()]).toEqual([true, false]);
});

test('a cancelled picker gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickDocuments()).toEqual([]);
});

test('a file that cannot be read is reported, and a second tap on the picker is not', async () => {
  const show = jest.spyOn(Toast, 'show');
  getDocumentAsync.mockRejectedValueOnce({ code: 'ERR_PICKING_IN_PROGRESS' });
  expect(await pickDocuments()).toEqual([]);
  expect(show).not.toHaveBeenCalled();

  getDocumentAsync.mockRejectedValueOnce({ code: 'ERR_FAILED_TO_READ_DOCUMENT' });
  expect(await pickDocuments()).toEqual([]);
  expect(show.mock.calls[0][0].text1).toMatch('could not be opened');
});

test('calls that arrive during a run share exactly one more', async () => {
  let runs = 0;
  const run = coalesce(async () => ++runs);
  expect(await Promise.all([run(), run(), run()])).toEqual([1, 2, 2]);
});

test('changes during a slow fetch let it finish, and are then fetched once', async () => {
  const answers = [];
  const queryFn = () => new Promise((resolve) => answers.push(resolve));
  const first = queryClient.fetchQuery({ queryKey: ['loads'], queryFn });
  const refreshes = [1, 2, 3].map(() => refreshTopic('loads', { offScreen: true }));

  answers[0]('before the changes');
  expect(await first).toBe('before the changes');
  await new Promise((resolve) => setTimeout(resolve));
  answers[1]('after them');
  expect(await Promise.all(refreshes)).toEqual([true, true, true]);
  expect(answers).toHaveLength(2);
  expect(queryClient.getQueryData(['loads'])).toBe('after them');
});
