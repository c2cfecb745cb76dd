import { remarkText } from '../../helpers/remarks';
import { Banner } from '../Banner';

/** The warnings of a preview, which do not stop the import. */
export const Remarks = ({ remarks }) =>
  remarks.map((remark, index) => <Banner key={index} tone="warning" message={remarkText(remark)} />);
