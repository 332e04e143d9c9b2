import type { Category } from '@merchant-delivery/domain/catalog';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../components/ActionButton';
import { EmptyNote } from '../components/EmptyNote';
import { IconAction } from '../components/IconAction';
import { ListRow } from '../components/ListRow';
import { Page } from '../components/Page';
import { Panel } from '../components/Panel';
import { useAction } from '../hooks/forms/useAction';
import { useCatalog, useCategoryWrites } from '../hooks/shop/useCatalog';
import type { Catalog } from '../services/catalog/catalogGroups';
import { DraftsBanner } from './catalog/DraftsBanner';
import { ConfirmDialog } from './shared/ConfirmDialog';
import { Loaded } from './shared/Loaded';
import { NameDialog } from './shared/NameDialog';

type Question = { about: 'add' } | { about: 'rename' | 'delete'; category: Category };

function CategoryPage({ categories, products }: Catalog): ReactElement {
  const { t } = useTranslation();
  const { add, rename, moveUp, remove } = useCategoryWrites(categories);
  const moving = useAction(moveUp);
  const [question, setQuestion] = useState<Question | null>(null);
  const close = (): void => setQuestion(null);

  function rowOf(category: Category, index: number): ReactElement {
    const { id, name } = category;
    const buttons = (
      <View style={styles.buttons}>
        {index > 0 && <IconAction icon="arrow-upward" label={t('catalog.moveUp', { name })} onPress={() => moving.run(category)} />}
        <IconAction icon="edit" label={t('editor.rename', { name })} onPress={() => setQuestion({ about: 'rename', category })} />
        <IconAction icon="delete" label={t('catalog.delete', { name })} onPress={() => setQuestion({ about: 'delete', category })} />
      </View>
    );
    const count = products.filter(product => product.category_id === id).length;
    return <ListRow key={id} title={name} detail={t('catalog.products', { count })} trailing={buttons} />;
  }

  return (
    <Page
      footer={
        <>
          <DraftsBanner />
          <ActionButton kind="main" icon="add" label={t('catalog.newCategory')} onPress={() => setQuestion({ about: 'add' })} />
        </>
      }
    >
      {categories.length > 0 ? (
        <Panel isFlush>{categories.map(rowOf)}</Panel>
      ) : (
        <EmptyNote icon="category" title={t('catalog.noCategories')} hint={t('catalog.noCategoriesHint')} />
      )}
      {question?.about === 'add' && <NameDialog worksOffline title={t('catalog.newCategory')} onSave={add} onClose={close} />}
      {question?.about === 'rename' && (
        <NameDialog
          worksOffline
          title={t('editor.rename', { name: question.category.name })}
          name={question.category.name}
          onSave={name => rename(question.category, name)}
          onClose={close}
        />
      )}
      {question?.about === 'delete' && (
        <ConfirmDialog
          title={t('editor.deleteQuestion', { name: question.category.name })}
          text={t('catalog.deleteCategoryWarning')}
          confirm={{ label: t('common.delete') }}
          onConfirm={() => remove(question.category)}
          onClose={close}
        />
      )}
    </Page>
  );
}

export default function CategoriesScreen(): ReactElement {
  return <Loaded data={useCatalog()}>{catalog => <CategoryPage {...catalog} />}</Loaded>;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
