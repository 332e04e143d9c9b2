import { openingWindowSchema, type OpeningWindow } from '@merchant-delivery/domain/hours';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldRow } from '../../components/FieldRow';
import { FormField } from '../../components/FormField';
import { IconAction } from '../../components/IconAction';
import { space } from '../../utils/theme';

interface WindowFieldsProps {
  control: Control<{ items: OpeningWindow[] }>;
  index: number;
  day: string;
  onRemove: () => void;
}

export function WindowFields({ control, index, day, onRemove }: WindowFieldsProps): ReactElement {
  const { t } = useTranslation();
  const window = openingWindowSchema.safeParse(useWatch({ control, name: `items.${index}` })).data;
  const closeHint = window && window.close <= window.open ? t(window.close === window.open ? 'hours.allDay' : 'hours.nextDay') : undefined;

  return (
    <FieldRow>
      {(['open', 'close'] as const).map(edge => (
        <FormField
          key={edge}
          control={control}
          name={`items.${index}.${edge}`}
          label={t(`hours.${edge}`)}
          accessibilityLabel={`${day}, ${t(`hours.${edge}`)}`}
          hint={edge === 'close' ? closeHint : undefined}
          inputMode="decimal"
          selectTextOnFocus
          style={styles.time}
        />
      ))}
      <View style={styles.remove}>
        <IconAction icon="close" label={t('hours.remove', { day })} onPress={onRemove} />
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  time: { flex: 1 },
  remove: { paddingTop: space.sm },
});
