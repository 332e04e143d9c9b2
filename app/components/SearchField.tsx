import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { usePalette } from '../hooks/display/usePalette';
import { radius, size } from '../utils/theme';

const MAX_QUERY_LENGTH = 40;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** Not Paper's `Searchbar`: its two buttons are fixed at 40 px, and screen readers find them even when they do nothing. */
export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { surface, border } = usePalette();
  const clear = <TextInput.Icon icon="close" accessibilityLabel={t('common.clear')} onPress={() => onChange('')} style={styles.clear} />;
  return (
    <TextInput
      mode="outlined"
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      enterKeyHint="search"
      left={<TextInput.Icon icon="search" aria-hidden tabIndex={-1} />}
      right={value !== '' && clear}
      outlineColor={border}
      outlineStyle={styles.outline}
      style={[styles.field, { backgroundColor: surface }]}
    />
  );
}

const styles = StyleSheet.create({
  field: { height: size.touch },
  outline: { borderRadius: radius.md },
  clear: { width: size.touch, height: size.touch, margin: 0 },
});
