import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { selectAbilities } from '../../redux/slice/sessionSlice';
import { signIn, signOut } from '../../sync/session';

/** `{status: 'starting' | 'signedOut' | 'signedIn', user, expired, lastLoginId}` */
export const useSession = () => useSelector((state) => state.session);

export const useAbilities = () => useSelector(selectAbilities);

// gcTime 0, so that the password is not kept in the mutation cache.
export const useSignIn = () => useMutation({ mutationFn: signIn, gcTime: 0 });

export const useSignOut = () => useMutation({ mutationFn: signOut, gcTime: 0 });
