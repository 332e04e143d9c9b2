import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { PageFoot } from '../../components/Page';
import { useHasOrderDraft } from '../../hooks/counter/useOrderDraft';
import { space } from '../../utils/theme';

/** Leads to a new phone order, or back to one that was interrupted. */
export function BoardFoot({ hasTotals }: { hasTotals: boolean }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const hasDraft = useHasOrderDraft();
  return (
    <PageFoot>
      <View style={styles.row}>
        {hasTotals && (
          <ActionButton icon="payments" label={t('screens.RiderTotals')} onPress={() => navigate('RiderTotals')} style={styles.button} />
        )}
        <ActionButton
          kind={hasDraft ? 'filled' : 'outlined'}
          icon="add-call"
          label={t(hasDraft ? 'counter.resume' : 'screens.OrderEditor')}
          onPress={() => navigate('OrderEditor')}
          style={styles.button}
        />
      </View>
    </PageFoot>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
