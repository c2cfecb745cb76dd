import { DateField } from './DateField';

/** Holds `HH:mm`, or null when empty. */
export const TimeField = (props) => <DateField {...props} mode="time" />;
