import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { usePalette } from '../hooks/display/usePalette';
import { fontSize, radius, size, space } from '../utils/theme';
import { AppIcon } from './AppIcon';
import { IconAction } from './IconAction';

const MAX_QUERY_LENGTH = 40;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { surface, border, primary, text, mutedText } = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, { backgroundColor: surface, borderColor: isFocused ? primary : border }]}>
      <AppIcon name="search" color={mutedText} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={mutedText}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: text }]}
      />
      {value !== '' && <IconAction icon="close" label={t('common.clear')} onPress={() => onChange('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.md, borderRadius: radius.md, borderWidth: 1 },
  // The frame shows the focus.
  input: {
    outlineStyle: 'solid',
    outlineWidth: 0,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    fontSize: fontSize.md,
  },
});
