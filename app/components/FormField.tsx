import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TextInput, type TextInputProps } from 'react-native-paper';
import { usePalette } from '../hooks/usePalette';
import { radius, space } from '../utils/theme';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<TextInputProps, 'label' | 'style'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A text input with its label, and its fault or hint beneath it. */
export function FormField<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>): ReactElement {
  const { control, name, label, hint, style, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const { error, mutedText, surface } = usePalette();
  const fault = fieldState.error?.message;
  return (
    <View style={style}>
      <TextInput
        ref={field.ref}
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        aria-invalid={fault !== undefined}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={fault !== undefined}
        outlineStyle={styles.outline}
        style={{ backgroundColor: surface }}
        {...input}
      />
      {(fault ?? hint) !== undefined && (
        <Text variant="bodySmall" role={fault ? 'alert' : undefined} style={[styles.note, { color: fault ? error : mutedText }]}>
          {fault ?? hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.md },
  note: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
