import { useQuery } from '@tanstack/react-query';
import { personalWork } from '../../sync/personal';
import { useDirectWrite } from '../useDirectWrite';
import { UNKEPT } from './unkept';

const KEY = 'gettingStartedHidden';

/** Whether this admin has put the first-run checklist away on this device. */
export function useChecklistHidden() {
  const { data } = useQuery({ ...UNKEPT, queryKey: [KEY], queryFn: () => personalWork.read(KEY) });
  const hide = useDirectWrite({ write: () => personalWork.write(KEY, true), topics: [KEY] });
  return { hidden: data !== null, hide: () => hide.mutate() };
}
