import { Row } from './Row';
import { Sheet } from './Sheet';

/** A menu of `actions`: `{label, hint, icon, tone, danger, disabled, onPress}`. Falsy entries are skipped. */
export function ActionSheet({ actions, onClose, ...sheet }) {
  return (
    <Sheet flush onClose={onClose} {...sheet}>
      {actions.filter(Boolean).map(({ label, hint, onPress, ...row }) => (
        <Row
          key={label}
          {...row}
          title={label}
          subtitle={hint}
          chevron={false}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
