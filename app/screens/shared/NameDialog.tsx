import { nameField } from '@merchant-delivery/domain/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldDialog, type FieldQuestion } from './FieldDialog';

export function NameDialog({ name = '', ...question }: FieldQuestion<string> & { name?: string }): ReactElement {
  const { t } = useTranslation();
  return <FieldDialog {...question} rule={nameField} typed={name} input={{ label: t('editor.name') }} />;
}
