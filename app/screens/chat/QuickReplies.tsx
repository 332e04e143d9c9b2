import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { useIsWide } from '../../hooks/display/useIsWide';
import { usePalette } from '../../hooks/display/usePalette';
import { fontSize, radius, size, space } from '../../utils/theme';
import type { QuickReply } from './quickRepliesFor';

interface QuickRepliesProps {
  replies: readonly QuickReply[];
  isDisabled: boolean;
  onSend: (text: string) => void;
}

export function QuickReplies({ replies, isDisabled, onSend }: QuickRepliesProps): ReactElement | null {
  const { t } = useTranslation();
  const { primary, border, background, tones } = usePalette();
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
        <Pressable
          key={reply}
          role="button"
          disabled={isDisabled}
          onPress={() => onSend(t(`chat.replies.${reply}`))}
          style={({ pressed }) => [
            styles.chip,
            { borderColor: border, backgroundColor: pressed ? tones.info.background : background },
            isDisabled && styles.disabled,
          ]}
        >
          <Text style={[styles.label, { color: primary }]}>{t(`chat.replies.${reply}`)}</Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  replies: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm },
  wrapped: { flexWrap: 'wrap' },
  chip: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.md, borderWidth: 1, borderRadius: radius.pill },
  label: { fontSize: fontSize.sm, fontWeight: '500' },
  disabled: { opacity: 0.5 },
});
