import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, DeviceEventEmitter, Keyboard } from 'react-native';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import { renderScreen } from '../kit/renderScreen';

const keyboard = (change, screenY) =>
  act(async () => {
    for (const moment of ['Will', 'Did']) {
      DeviceEventEmitter.emit(`keyboard${moment}${change}`, { endCoordinates: { screenY } });
    }
  });

afterEach(() => jest.restoreAllMocks());

test('a sheet that opens while the keyboard is up puts it away, and stays above it meanwhile', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await keyboard('Show', 500);
  await renderScreen(() => <Sheet title="Department" onClose={() => {}} />);
  await fireEventAsync(screen.getByTestId('sheet'), 'layout', { nativeEvent: { layout: { height: 844 } } });
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('sheet')).toHaveStyle({ paddingBottom: 344 });

  await keyboard('Hide', 844);
  expect(screen.getByTestId('sheet')).toHaveStyle({ paddingBottom: 0 });
});

test('the back button closes the top sheet, also after the one below has drawn again', async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const closed = [];
  function Sheets() {
    const [presses, setPresses] = useState(0);
    return (
      <>
        {presses > 0 && (
          <Sheet title="Top" onClose={() => closed.push('top')}>
            <Button title="Again" onPress={() => setPresses(2)} />
          </Sheet>
        )}
        <Sheet title="Below" onClose={() => closed.push('below')}>
          <Button title="Open" onPress={() => setPresses(1)} />
        </Sheet>
      </>
    );
  }
  await renderScreen(Sheets);
  await fireEventAsync.press(screen.getByText('Open'));
  await fireEventAsync.press(screen.getByText('Again'));
  [...listeners].at(-1)();
  expect(closed).toEqual(['top']);
});
