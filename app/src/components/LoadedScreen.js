import { QueryState } from './QueryState';
import { Screen } from './Screen';

/** For a screen that needs its data before it can draw its own frame, such as a form. `children(data)` is that screen. */
export function LoadedScreen({ query, title, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query} />
    </Screen>
  );
}
