import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';
import { ApiError } from '../../src/api/ApiError';
import { ChoiceField } from '../../src/components/form/ChoiceField';
import { DateField } from '../../src/components/form/DateField';
import { DraftNote } from '../../src/components/form/DraftNote';
import { NumberField } from '../../src/components/form/NumberField';
import { PasswordField } from '../../src/components/form/PasswordField';
import { SubmitButton } from '../../src/components/form/SubmitButton';
import { TextField } from '../../src/components/form/TextField';
import { Screen } from '../../src/components/Screen';
import { useForm } from '../../src/hooks/useForm';
import { renderScreen, someone } from '../kit/renderScreen';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => require('react').createElement('DateTimePicker', { testID: 'picker', ...props }),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const schema = z.object({
  truck: z.string().trim().min(1).max(8),
  weight: z.number().positive().nullable(),
  date: z.iso.date().nullable(),
  gate: z.string().nullable(),
  password: z.string(),
});
const defaultValues = { truck: '', weight: null, date: null, gate: null, password: '' };
const save = jest.fn();

function LoadForm() {
  const form = useForm({ schema, defaultValues, draftKey: 'load', onSubmit: save });
  return (
    <Screen title="Load" footer={<SubmitButton form={form} />}>
      <DraftNote form={form} />
      <TextField form={form} name="truck" label="Truck" />
      <NumberField form={form} name="weight" label="Weight" />
      <DateField form={form} name="date" label="Date" />
      <ChoiceField form={form} name="gate" label="Gate" options={[{ value: 'e', label: 'East' }]} />
      <PasswordField form={form} name="password" label="Password" />
    </Screen>
  );
}

const type = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);
const press = (name, role = 'button') => fireEventAsync.press(screen.getByRole(role, { name }));

beforeEach(async () => {
  save.mockReset();
  await AsyncStorage.clear();
  await renderScreen(LoadForm);
});

test('a bad value is named beside its field and nothing is sent', async () => {
  await type('Weight', '1,5');
  await press('Save');
  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a number, such as 12.5.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('1,5');
  expect(save).not.toHaveBeenCalled();
});

test('typed and picked values arrive as the schema wants them', async () => {
  await type('Truck', ' 82-4417 ');
  await type('Weight', '21,400.5');
  await press('Gate: Choose');
  await press('East', 'radio');
  await press('Date: Choose');
  const picked = new Date(2027, 2, 2, 0, 30);
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, picked));
  } else {
    await fireEventAsync(screen.getByTestId('picker'), 'valueChange', {}, picked);
    await press('Done');
  }
  await press('Save');
  expect(save).toHaveBeenCalledWith({
    truck: '82-4417',
    weight: 21400.5,
    date: '2027-03-02',
    gate: 'e',
    password: '',
  });
});

test("the server's issues go to their fields, other failures by the button, and the text stays", async () => {
  await type('Truck', '82-4417');
  const issues = [{ path: 'truck', message: 'No such truck.' }];
  save.mockRejectedValueOnce(new ApiError({ status: 400, code: 'invalid', details: { issues } }));
  await press('Save');
  expect(screen.getAllByText('No such truck.')).toHaveLength(1);
  expect(screen.getByLabelText('Truck').props['aria-invalid']).toBe(true);

  save.mockRejectedValueOnce(new ApiError({ code: 'network' }));
  await press('Save');
  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Truck')).toHaveDisplayValue('82-4417');
});

test('a draft comes back for its author only, without the password, until it is saved', async () => {
  const reopen = async (user) => {
    await screen.unmountAsync();
    await renderScreen(LoadForm, { user });
  };
  await type('Truck', '82-4417');
  await type('Password', 'a secret');

  await reopen(someone({ id: 'user-2' }));
  expect(screen.getByLabelText('Truck')).toHaveDisplayValue('');

  await reopen();
  expect(await screen.findByText('Your unsaved draft is back.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Truck')).toHaveDisplayValue('82-4417');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');

  await press('Save');
  await reopen();
  expect(screen.getByLabelText('Truck')).toHaveDisplayValue('');
});
