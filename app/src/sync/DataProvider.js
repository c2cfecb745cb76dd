import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { store } from '../redux/store';
import { startAlerts } from './alerts/startAlerts';
import './production/projectStore';
import { queryClient } from './queryClient';
import { startSchedule } from './schedule/startSchedule';
import { startSession } from './session';

export function DataProvider({ children }) {
  useEffect(() => {
    const stopAlerts = startAlerts();
    const stopSchedule = startSchedule();
    const stop = startSession();
    const focus = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => {
      focus?.remove();
      stopAlerts();
      stopSchedule();
      stop();
    };
  }, []);

  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </Provider>
  );
}
