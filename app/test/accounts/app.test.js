import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import App from '../../App';
import { ApiError } from '../../src/api/ApiError';
import { transmit } from '../../src/api/transport';
import { someone } from '../kit/renderScreen';

jest.mock('../../src/api/transport', () => ({
  ...jest.requireActual('../../src/api/transport'),
  transmit: jest.fn(),
}));
jest.mock('../../src/sync/liveEvents', () => ({ listenLive: () => () => {} }));
jest.mock('../../src/sync/alerts/startAlerts', () => ({ startAlerts: () => () => {} }));
jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('../../src/navigators/declared', () => ({
  declaredRoutes: require('../../src/navigators/routes/accounts').default,
}));

const SERVER = 'https://portal.example.com';
const user = someone({ status: 'active', phone: '010-1', departmentName: 'Production' });
const ANSWERS = {
  '/health': {},
  '/setup': { companyName: 'Test Steel' },
  '/auth/login': { accessToken: 'access', refreshToken: 'refresh', user },
  '/me': user,
};

const press = async (name) => fireEventAsync.press(await screen.findByRole('button', { name }));
const type = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);

test("a phone takes its server from the admin's QR code once the person agrees, and a link outlasts the sign-in", async () => {
  jest.useFakeTimers();
  transmit.mockImplementation(async ({ path }) => {
    if (!ANSWERS[path]) throw new ApiError({ status: 404, code: 'no_route' });
    return { data: ANSWERS[path] };
  });
  Linking.getInitialURL.mockResolvedValue(`workportal://sign-in?server=${encodeURIComponent(SERVER)}`);
  await renderAsync(<App />);

  expect(await screen.findByDisplayValue(SERVER)).toBeOnTheScreen();
  expect(transmit).not.toHaveBeenCalled();
  await press('Connect');
  expect(await screen.findByText('Test Steel')).toBeOnTheScreen();
  expect(transmit.mock.calls[0][0]).toMatchObject({ path: '/health', server: SERVER });

  const [, onLink] = Linking.addEventListener.mock.lastCall;
  await act(async () => onLink({ url: 'workportal://account' }));
  await type('Employee or partner ID', 'foreman');
  await type('Password', 'correct horse');
  await press('Sign in');
  expect(await screen.findByText('Change password')).toBeOnTheScreen();

  await press('Back');
  expect(await screen.findByRole('tab', { name: 'More' })).toBeSelected();
});
