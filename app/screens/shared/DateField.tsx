import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Glyph } from '../../components/Glyph';
import { MutedText } from '../../components/MutedText';
import { useAction } from '../../hooks/useAction';
import { useFormats } from '../../hooks/useFormats';
import { usePalette } from '../../hooks/usePalette';
import { radius, size, space } from '../../utils/theme';
import { noonOf } from '../../utils/wallClock';
import type { CalendarDialogProps } from './CalendarDialog';

/** A date, written as the user's language writes it and picked from a calendar. */
export function DateField({ label, date, onPick }: Omit<CalendarDialogProps, 'onClose'>): ReactElement {
  const { outline, surface, primary } = usePalette();
  const written = useFormats().date(noonOf(date));
  const [calendar, setCalendar] = useState<{ default: ComponentType<CalendarDialogProps> } | null>(null);
  // What two screens import is part of the web app's first load, and the calendar is large.
  const open = useAction(async () => setCalendar(await import('./CalendarDialog')));

  return (
    <>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${label}, ${written}`}
        onPress={() => void open.run()}
        style={[styles.field, { borderColor: outline, backgroundColor: surface }]}
      >
        <View style={styles.face}>
          <View style={styles.texts}>
            <MutedText variant="bodySmall">{label}</MutedText>
            <Text variant="bodyLarge">{written}</Text>
          </View>
          <Glyph name="event" color={primary} size={size.smallIcon} />
        </View>
      </TouchableRipple>
      {calendar && <calendar.default label={label} date={date} onPick={onPick} onClose={() => setCalendar(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, borderWidth: 1, borderRadius: radius.md },
  face: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingRight: space.sm },
  texts: { flex: 1 },
});
