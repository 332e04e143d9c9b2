import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { DatePickerModal, de, en, es, fr, registerTranslation, type TranslationsType } from 'react-native-paper-dates';
import type { Language } from '../../locales/languages';
import { noonOf, wallClockAt } from '../../utils/wallClock';

const WORDS: Record<Language, TranslationsType> = { en, es, fr, de };

export interface CalendarSheetProps {
  label: string;
  date: string;
  onPick: (date: string) => void;
  onClose: () => void;
}

export default function CalendarSheet({ label, date, onPick, onClose }: CalendarSheetProps): ReactElement {
  const { i18n } = useTranslation();
  registerTranslation(i18n.language, WORDS[i18n.resolvedLanguage as Language]);

  function pick({ date: picked }: { date?: Date }): void {
    if (picked) onPick(wallClockAt(picked).date);
    onClose();
  }

  return (
    <Portal>
      <DatePickerModal
        visible
        mode="single"
        locale={i18n.language}
        label={label}
        date={new Date(noonOf(date))}
        startWeekOnMonday
        // Its typed input would take 31 February for a day in March.
        allowEditing={false}
        onChange={pick}
        onConfirm={pick}
        onDismiss={onClose}
      />
    </Portal>
  );
}
