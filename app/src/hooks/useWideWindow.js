import { useWindowDimensions } from 'react-native';
import { metrics } from '../assets/theme/metrics';

export const useWideWindow = () => useWindowDimensions().width >= metrics.size.wideWindow;
