import { errorText } from '../../helpers/errors';
import { Banner } from '../Banner';

/** A failed save that belongs to no field. Put it beside the submit button, where the person is looking. */
export function FormError({ form }) {
  return form.failure ? <Banner tone="danger" message={errorText(form.failure)} /> : null;
}
