import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, de, en, es, fr, registerTranslation, type TranslationsType } from 'react-native-paper-dates';
import { DialogCard } from '../../components/DialogCard';
import { DialogHeading } from '../../components/DialogHeading';
import type { Language } from '../../locales/languages';
import { space } from '../../utils/theme';
import { noonOf, wallClockAt } from '../../utils/wallClock';

const WORDS: Record<Language, TranslationsType> = { en, es, fr, de };
/** Room for a month that spans six weeks. */
const HEIGHT = 500;
/** The list of years is in the tab order even while it is shut, so it is kept short. */
const YEARS_AROUND = 5;

export interface CalendarDialogProps {
  label: string;
  date: string;
  onPick: (date: string) => void;
  onClose: () => void;
}

export default function CalendarDialog({ label, date, onPick, onClose }: CalendarDialogProps): ReactElement {
  const { i18n } = useTranslation();
  const shown = new Date(noonOf(date));
  registerTranslation(i18n.language, WORDS[i18n.resolvedLanguage as Language]);

  function pick({ date: picked }: { date?: Date }): void {
    if (picked) onPick(wallClockAt(picked).date);
    onClose();
  }

  return (
    <DialogCard label={label} onClose={onClose}>
      <View style={styles.month}>
        <DialogHeading title={label} onClose={onClose} />
        <Calendar
          mode="single"
          locale={i18n.language}
          date={shown}
          startYear={shown.getFullYear() - YEARS_AROUND}
          endYear={shown.getFullYear() + YEARS_AROUND}
          startWeekOnMonday
          onChange={pick}
        />
      </View>
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  month: { height: HEIGHT, flexShrink: 1, paddingTop: space.sm },
});
