import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../utils/labels';
import Notice from './Notice';

/** Shows a failed write beside its form. Renders nothing while `error` is null. */
export default function ErrorNotice({ error }) {
  useTranslation();
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}
