import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Panel } from '../../components/Panel';
import { usePreferences } from '../../hooks/account/usePreferences';
import { LANGUAGE_NAMES, type Language } from '../../locales/languages';

const LANGUAGES = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value: value as Language, label }));

export function LanguagePanel(): ReactElement {
  const { t } = useTranslation();
  const { language, change } = usePreferences();
  return (
    <Panel title={t('settings.language')}>
      <ChoiceChips<Language | null>
        label={t('settings.language')}
        choices={[{ value: null, label: t('settings.deviceLanguage') }, ...LANGUAGES]}
        selected={language}
        onSelect={chosen => change({ language: chosen })}
      />
    </Panel>
  );
}
