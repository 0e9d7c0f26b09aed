import i18n from '../../locales/i18n';
import { getUserName } from '../../utils/labels';

/** `author` is null for a curated post. */
export function getAuthorName(author) {
  return author ? getUserName(author) : i18n.t('community:editors');
}
