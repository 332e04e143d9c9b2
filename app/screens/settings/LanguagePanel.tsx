import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@merchant-delivery/domain/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Panel } from '../../components/Panel';
import { usePreferences } from '../../hooks/account/usePreferences';

const CHOICES = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguagePanel(): ReactElement {
  const { t } = useTranslation();
  const { language, change } = usePreferences();
  return (
    <Panel title={t('settings.language')}>
      <ChoiceChips<Language | null>
        label={t('settings.language')}
        choices={[{ value: null, label: t('settings.deviceLanguage') }, ...CHOICES]}
        selected={language}
        onSelect={chosen => change({ language: chosen })}
      />
    </Panel>
  );
}
