import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { PromptDialog } from '../../components/PromptDialog';
import { useAction } from '../../hooks/forms/useAction';
import { useIsOffline } from '../../hooks/device/useConnection';
import { useTrackedOrder } from '../../hooks/orders/useTrackedOrder';

/** An open question outlasts the offer, so that a customer whom the shop overtook is told why it is too late. */
export function CancelButton({ isOffered }: { isOffered: boolean }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isAsking, setIsAsking] = useState(false);
  const { order, cancel } = useTrackedOrder();
  const cancelling = useAction(cancel, 'inline');

  async function confirm(): Promise<void> {
    if (await cancelling.run()) setIsAsking(false);
  }

  return (
    <>
      {isOffered && (
        <ActionButton kind="plain" isDestructive label={t('orderPage.cancel')} onPress={() => setIsAsking(true)} isDisabled={isOffline} />
      )}
      {isAsking && order?.status !== 'cancelled' && (
        <PromptDialog
          title={t('orderPage.cancelQuestion')}
          error={isOffered || cancelling.isRunning ? cancelling.error : t('orderPage.tooLate')}
          cancelLabel={t(isOffered ? 'orderPage.keep' : 'common.close')}
          onCancel={() => setIsAsking(false)}
          confirm={{
            label: t('orderPage.confirmCancel'),
            isDestructive: true,
            isDisabled: !isOffered || isOffline,
            isLoading: cancelling.isRunning,
            onPress: confirm,
          }}
        />
      )}
    </>
  );
}
