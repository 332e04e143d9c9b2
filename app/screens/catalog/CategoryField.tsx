import type { Category } from '@merchant-delivery/domain/catalog';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Panel } from '../../components/Panel';
import { useCategoryWrites } from '../../hooks/shop/useCatalog';
import { categoryNamed } from '../../services/catalog/catalogGroups';
import { NameDialog } from '../shared/NameDialog';

interface CategoryFieldProps {
  categories: Category[];
  selected: string | null;
  onSelect: (categoryId: string | null) => void;
}

export function CategoryField({ categories, selected, onSelect }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const { add } = useCategoryWrites(categories);
  const [isAdding, setIsAdding] = useState(false);
  const choices = [...categories.map(({ id, name }) => ({ value: id, label: name })), { value: null, label: t('catalog.noCategory') }];

  const addOrSelect = async (name: string): Promise<void> => onSelect(categoryNamed(categories, name)?.id ?? (await add(name)));

  return (
    <Panel title={t('catalog.category')}>
      <ChoiceChips label={t('catalog.category')} choices={choices} selected={selected} onSelect={onSelect} />
      <ActionButton kind="plain" icon="add" label={t('catalog.newCategory')} onPress={() => setIsAdding(true)} />
      {isAdding && <NameDialog worksOffline title={t('catalog.newCategory')} onSave={addOrSelect} onClose={() => setIsAdding(false)} />}
    </Panel>
  );
}
