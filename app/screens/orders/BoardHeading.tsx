import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { StatusPill } from '../../components/StatusPill';
import { useMembership } from '../../hooks/account/useSession';
import { useOpenNow } from '../../hooks/shop/useOpenNow';
import { space } from '../../utils/theme';

/** Whose orders these are, and whether more can come. */
export function BoardHeading(): ReactElement {
  const { t } = useTranslation();
  const isOpen = useOpenNow();
  return (
    <View style={styles.row}>
      <Text variant="titleLarge" role="heading" aria-level={1} numberOfLines={2} style={styles.name}>
        {useMembership()?.business_name}
      </Text>
      {isOpen !== null && <StatusPill tone={isOpen ? 'success' : 'warning'} label={t(isOpen ? 'board.open' : 'board.closed')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: space.sm },
  name: { flexShrink: 1, fontWeight: '600' },
});
