import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';
import { Calendar, de, en, es, fr, registerTranslation, type TranslationsType } from 'react-native-paper-dates';
import { GlyphButton } from '../../components/GlyphButton';
import { usePalette } from '../../hooks/usePalette';
import type { Language } from '../../locales/languages';
import { radius, size, space } from '../../utils/theme';
import { noonOf, wallClockAt } from '../../utils/wallClock';

const WORDS: Record<Language, TranslationsType> = { en, es, fr, de };
/** Room for a month that spans six weeks. */
const HEIGHT = 500;

export interface CalendarSheetProps {
  label: string;
  date: string;
  onPick: (date: string) => void;
  onClose: () => void;
}

export default function CalendarSheet({ label, date, onPick, onClose }: CalendarSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { surface } = usePalette();
  registerTranslation(i18n.language, WORDS[i18n.resolvedLanguage as Language]);

  function pick({ date: picked }: { date?: Date }): void {
    if (picked) onPick(wallClockAt(picked).date);
    onClose();
  }

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={[styles.sheet, { backgroundColor: surface }]}
      >
        <View role="dialog" aria-modal aria-label={label} style={styles.grow}>
          <View style={styles.heading}>
            <Text variant="titleLarge" role="heading" aria-level={2} style={styles.grow}>
              {label}
            </Text>
            <GlyphButton icon="close" label={t('common.cancel')} onPress={onClose} />
          </View>
          <Calendar mode="single" locale={i18n.language} date={new Date(noonOf(date))} startWeekOnMonday onChange={pick} />
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: { alignSelf: 'center', width: '96%', maxWidth: size.dialog, height: HEIGHT, borderRadius: radius.lg, overflow: 'hidden' },
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingTop: space.sm, paddingRight: space.xs },
  grow: { flex: 1 },
});
