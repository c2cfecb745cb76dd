import { useQuery } from '@tanstack/react-query';
import { welcomeApi } from '../../api/accountsApi';
import { readValue, writeValue } from '../../libs/keyValue';
import { signIn } from '../../sync/session';
import { useDirectWrite } from '../useDirectWrite';
import { UNKEPT } from './unkept';
import { useServerAddress } from './useServerAddress';

const LAST_REQUEST = 'signupRequestId';

function usePublicQuery(key, queryFn, enabled = true) {
  const { address } = useServerAddress();
  return useQuery({
    ...UNKEPT,
    gcTime: 0,
    queryKey: ['welcome', address, ...key],
    queryFn,
    enabled: enabled && Boolean(address),
  });
}

/** `{companyName}`, which is null on a server that is not set up yet. */
export const useServerCompany = () => usePublicQuery(['company'], welcomeApi.company);

export const useSignupOptions = () => usePublicQuery(['options'], welcomeApi.signupOptions);

export const useRequestStatus = (id) =>
  usePublicQuery(['status', id], () => welcomeApi.requestStatus(id), Boolean(id));

/** The ID of the last request made on this device, or null. */
export const useLastRequestId = () => usePublicQuery(['lastRequest'], () => readValue(LAST_REQUEST));

async function requestAccount(request, options) {
  const { id } = await welcomeApi.requestAccount(request, options);
  await writeValue(LAST_REQUEST, id).catch(() => {});
  return id;
}

export const useRequestAccount = () => useDirectWrite({ write: requestAccount, gcTime: 0 });

/** Does a step that ends with a known ID and password, and signs in with them. */
const thenSignIn = (step) => async (values) => {
  try {
    await step(values);
  } catch (refusal) {
    // An earlier try may have worked and lost its reply, in which case the password is already good.
    if (refusal.code !== 'already_set_up') throw refusal;
    return signIn(values).catch(() => Promise.reject(refusal));
  }
  return signIn(values);
};

export const setUpCompany = thenSignIn(welcomeApi.setUp);
export const redeemCode = thenSignIn(welcomeApi.redeemCode);
