import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';
import { useIsWide } from '../../hooks/display/useIsWide';
import { usePalette } from '../../hooks/display/usePalette';
import { radius, size, space } from '../../utils/theme';
import type { QuickReply } from './quickRepliesFor';

interface QuickRepliesProps {
  replies: readonly QuickReply[];
  isDisabled: boolean;
  onSend: (text: string) => void;
}

export function QuickReplies({ replies, isDisabled, onSend }: QuickRepliesProps): ReactElement | null {
  const { t } = useTranslation();
  const { primary, border, background } = usePalette();
  // A mouse cannot swipe, so a wide screen wraps them.
  const isWide = useIsWide();
  if (replies.length === 0) return null;
  return (
    <ScrollView
      horizontal={!isWide}
      role="group"
      // With its buttons disabled, a keyboard could not scroll it otherwise.
      tabIndex={isDisabled ? 0 : undefined}
      aria-label={t('chat.quickReplies')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={[styles.replies, isWide && styles.wrapped]}
    >
      {replies.map(reply => (
        <Chip
          key={reply}
          mode="outlined"
          selectedColor={primary}
          disabled={isDisabled}
          onPress={() => onSend(t(`chat.replies.${reply}`))}
          style={[styles.chip, { borderColor: border, backgroundColor: background }]}
          textStyle={styles.label}
        >
          {t(`chat.replies.${reply}`)}
        </Chip>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  replies: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm },
  wrapped: { flexWrap: 'wrap' },
  chip: { borderRadius: radius.pill },
  // A chip is as high as its label and the label's margins.
  label: { lineHeight: size.icon, marginVertical: (size.touch - size.icon) / 2 },
});
