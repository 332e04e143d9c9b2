import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { CalendarDialog, type CalendarDialogProps } from './CalendarDialog';
import { AppIcon } from './AppIcon';
import { MutedText } from './MutedText';
import { useFormats } from '../hooks/display/useFormats';
import { usePalette } from '../hooks/display/usePalette';
import { radius, size, space } from '../utils/theme';
import { noonOf } from '../utils/wallClock';
import { Tappable } from './taps/Tappable';

/** A date, written as the user's language writes it and picked from a calendar. */
export function DateField({ label, date, onPick }: Omit<CalendarDialogProps, 'onClose'>): ReactElement {
  const { outline, surface, primary } = usePalette();
  const written = useFormats().date(noonOf(date));
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Tappable
        borderless
        role="button"
        aria-label={`${label}, ${written}`}
        onPress={() => setOpen(true)}
        style={[styles.field, { borderColor: outline, backgroundColor: surface }]}
      >
        <View style={styles.content}>
          <View style={styles.texts}>
            <MutedText variant="bodySmall">{label}</MutedText>
            <Text variant="bodyLarge">{written}</Text>
          </View>
          <AppIcon name="event" color={primary} size={size.smallIcon} />
        </View>
      </Tappable>
      {isOpen && <CalendarDialog label={label} date={date} onPick={onPick} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, borderWidth: 1, borderRadius: radius.md },
  content: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingRight: space.sm },
  texts: { flex: 1 },
});
