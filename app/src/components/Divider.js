import { Divider as Line } from 'react-native-paper';

export const Divider = ({ inset = 14 }) => <Line bold style={{ marginHorizontal: inset, opacity: 0.7 }} />;
