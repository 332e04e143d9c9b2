import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { AnnouncementProps } from './Announcement';

export function Announcement({ news }: AnnouncementProps): ReactElement {
  return (
    <View role="log" aria-live="polite" style={styles.unseen}>
      {news && <Text key={news.id}>{news.text}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
});
