import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { FormField } from '../../components/FormField';
import { MutedText } from '../../components/MutedText';
import { Panel } from '../../components/Panel';
import type { ConfirmationForm } from '../../hooks/delivery/useConfirmation';
import { useBusiness } from '../../hooks/shop/useBusiness';
import { dial } from '../../utils/links';
import { fontSize, space } from '../../utils/theme';

/** The field for the customer's PIN, and what to do without one. */
export function PinPanel({ form, isLocked }: { form: ConfirmationForm; isLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const shop = useBusiness();
  return (
    <Panel>
      {!isLocked && (
        <FormField
          control={form.control}
          name="pin"
          label={t('pin.label')}
          hint={t('pin.hint')}
          inputMode="numeric"
          autoComplete="off"
          contentStyle={styles.digits}
        />
      )}
      <MutedText>{t('pin.missing')}</MutedText>
      {shop && <ActionButton icon="call" label={t('rider.callShop')} onPress={() => dial(shop.phone)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  digits: { fontSize: fontSize.xxl, letterSpacing: space.sm },
});
