import { FileText, Package, TreePalm } from 'lucide-react-native';

export const TYPE_LOOKS = {
  material: { icon: Package, tone: 'accent' },
  leave: { icon: TreePalm, tone: 'success' },
  draft: { icon: FileText, tone: 'info' },
};

export const STATE_TONES = {
  waiting: 'neutral',
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};
