import { useTranslation } from 'react-i18next';
import { currentFormats, type Formats } from '../../utils/formats';

export function useFormats(): Formats {
  // Redraws the component when the language changes.
  useTranslation();
  return currentFormats();
}
