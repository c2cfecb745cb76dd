import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { builtInServer } from '../../libs/device';
import { chooseServer } from '../../sync/connection';

export function useServerAddress() {
  const address = useSelector((state) => state.connection.serverAddress);
  // Never while signed in: the tokens would go to the new address.
  const canChange = useSelector((state) => !builtInServer.fixed && !state.session.user);
  return { address, canChange, change: useMutation({ mutationFn: chooseServer }) };
}
