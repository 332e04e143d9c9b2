import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '../utils/theme';
import { IconAction } from './IconAction';

/** For a dialog or sheet that has no buttons at its foot. */
export function DialogHeading({ title, onClose }: { title: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Text variant="titleLarge" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      <IconAction icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingRight: space.sm },
  title: { flex: 1 },
});
