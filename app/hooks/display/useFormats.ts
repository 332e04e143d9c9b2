import { useTranslation } from 'react-i18next';
import { formatsFor, type Formats } from '../../utils/formats';

const formatsByLocale = new Map<string, Formats>();

export function useFormats(): Formats {
  const { t, i18n } = useTranslation();
  const formats = formatsByLocale.get(i18n.language) ?? formatsFor(i18n.language, t);
  formatsByLocale.set(i18n.language, formats);
  return formats;
}
