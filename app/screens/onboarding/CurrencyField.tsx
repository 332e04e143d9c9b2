import { USABLE_CURRENCIES } from '@merchant-delivery/domain/currencies';
import { foldText, searchWordsOf } from '@merchant-delivery/domain/text';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { HelperText } from 'react-native-paper';
import { DialogCard } from '../../components/DialogCard';
import { DialogHeading } from '../../components/DialogHeading';
import { ListRow } from '../../components/ListRow';
import { MutedText } from '../../components/MutedText';
import { PickerField } from '../../components/PickerField';
import { SearchField } from '../../components/SearchField';
import { useFormats } from '../../hooks/display/useFormats';
import { size, space } from '../../utils/theme';

const ROWS_SHOWN = 6.5;

function useCurrencyTitle(): (currency: string) => string {
  const { currencyName } = useFormats();
  return currency => `${currency} · ${currencyName(currency)}`;
}

interface CurrencyDialogProps {
  selected: string;
  onPick: (currency: string) => void;
  onClose: () => void;
}

function CurrencyDialog({ selected, onPick, onClose }: CurrencyDialogProps): ReactElement {
  const { t } = useTranslation();
  const titleOf = useCurrencyTitle();
  const [query, setQuery] = useState('');
  const words = searchWordsOf(query);
  const found = USABLE_CURRENCIES.filter(currency => words.every(word => foldText(titleOf(currency)).includes(word)));

  return (
    <DialogCard label={t('currency.choose')} onClose={onClose}>
      <DialogHeading title={t('currency.choose')} onClose={onClose} />
      <View style={styles.padded}>
        <SearchField label={t('currency.search')} value={query} onChange={setQuery} />
      </View>
      <FlatList
        role="radiogroup"
        aria-label={t('place.currency')}
        data={found}
        keyExtractor={currency => currency}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        renderItem={({ item }) => <ListRow role="radio" title={titleOf(item)} isChecked={item === selected} onPress={() => onPick(item)} />}
        ListEmptyComponent={
          <View style={styles.padded}>
            <MutedText>{t('currency.noMatch')}</MutedText>
          </View>
        }
      />
    </DialogCard>
  );
}

interface CurrencyFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  hint?: string;
}

export function CurrencyField<Values extends FieldValues, Output>({
  hint,
  ...controlled
}: CurrencyFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const titleOf = useCurrencyTitle();
  const { field } = useController(controlled);
  const [isOpen, setOpen] = useState(false);

  function pick(currency: string): void {
    field.onChange(currency);
    setOpen(false);
  }

  return (
    <View>
      <View style={styles.row}>
        <PickerField
          label={t('place.currency')}
          value={field.value ? titleOf(field.value) : t('currency.choose')}
          icon="arrow-drop-down"
          onPress={() => setOpen(true)}
        />
      </View>
      {hint !== undefined && <HelperText type="info">{hint}</HelperText>}
      {isOpen && <CurrencyDialog selected={field.value} onPick={pick} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  padded: { paddingHorizontal: space.md, paddingVertical: space.sm },
  // A fixed height keeps the search field still while the list shrinks.
  list: { height: ROWS_SHOWN * size.mainAction, flexGrow: 0, flexShrink: 1, marginBottom: space.sm },
});
