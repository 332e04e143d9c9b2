import { weeklyHoursSchema, type OpeningWindow } from '@merchant-delivery/domain/hours';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconAction } from '../../components/IconAction';
import { MutedText } from '../../components/MutedText';
import { Panel } from '../../components/Panel';
import { useBusiness } from '../../hooks/shop/useBusiness';
import { useEditor } from '../../hooks/forms/useEditor';
import { useFormats } from '../../hooks/display/useFormats';
import { space } from '../../utils/theme';
import { MONDAY_TO_SUNDAY } from '../../utils/wallClock';
import { EditorPage } from '../shared/EditorPage';
import { WindowFields } from './WindowFields';

const MAX_WINDOWS_A_DAY = 10;
const USUAL_DAY = { open: '09:00', close: '18:00' };
const BLANK = { open: '', close: '' };

interface HoursFormProps {
  windows: OpeningWindow[];
  save: (hours: { items: OpeningWindow[] }) => Promise<void>;
}

export function HoursForm({ windows, save }: HoursFormProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const zone = useBusiness()?.timezone;
  const editor = useEditor(weeklyHoursSchema, { items: windows }, async (week, changed) => changed.items && save(week));
  const { control, getValues } = editor.form;
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });

  /** A new window starts as the day before has it, since most days are alike. */
  function addWindow(weekday: number, place: number): void {
    const dayBefore = getValues('items').filter(window => window.weekday === (weekday + 6) % 7);
    append({ ...(dayBefore[place] ?? (place === 0 ? USUAL_DAY : BLANK)), weekday }, { shouldFocus: false });
  }

  return (
    <EditorPage editor={editor}>
      <MutedText>{t('hours.intro', { zone })}</MutedText>
      <Panel>
        {MONDAY_TO_SUNDAY.map(weekday => {
          const day = formats.weekday(weekday);
          const rows = fields.flatMap((field, index) => (field.weekday === weekday ? [{ key: field.id, index }] : []));
          return (
            <View key={weekday} role="group" aria-label={day} style={styles.day}>
              <View style={styles.heading}>
                <Text variant="titleMedium" style={styles.name}>
                  {day}
                </Text>
                {rows.length === 0 && <MutedText>{t('hours.closed')}</MutedText>}
                <IconAction
                  icon="add"
                  label={t('hours.add', { day })}
                  isDisabled={rows.length >= MAX_WINDOWS_A_DAY}
                  onPress={() => addWindow(weekday, rows.length)}
                />
              </View>
              {rows.map(({ key, index }) => (
                <WindowFields key={key} control={control} index={index} day={day} onRemove={() => remove(index)} />
              ))}
            </View>
          );
        })}
      </Panel>
    </EditorPage>
  );
}

const styles = StyleSheet.create({
  day: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1, textTransform: 'capitalize' },
});
