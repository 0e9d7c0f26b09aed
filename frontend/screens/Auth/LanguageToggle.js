import { useTranslation } from 'react-i18next';

import Chip from '../../components/Chip';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { setLanguage } from '../../stores/preferencesStore';

export default function LanguageToggle() {
  const { i18n } = useTranslation();
  const otherLanguage = i18n.language === 'hi' ? 'en' : 'hi';
  return <Chip label={LANGUAGE_NAMES[otherLanguage]} onPress={() => setLanguage(otherLanguage)} />;
}
