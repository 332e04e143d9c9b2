import type { Order } from '@merchant-delivery/domain/orders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '../../components/IconAction';
import { MutedText } from '../../components/MutedText';
import { useRiderMoves } from '../../hooks/delivery/useDispatch';
import { useIsOffline } from '../../hooks/device/useConnection';
import type { StepPhoto } from '../../utils/evidenceWords';
import { space } from '../../utils/theme';
import { ProofPhoto } from '../delivery/ProofPhoto';
import { ConfirmDialog } from '../shared/ConfirmDialog';

/** A rider's photo as the shop sees it: where it came from, and a way to erase it. */
export function EvidencePhoto({ order, photo }: { order: Order; photo: StepPhoto }): ReactElement {
  const { t } = useTranslation();
  const { erasePhotos } = useRiderMoves(order);
  const isOffline = useIsOffline();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <View style={styles.photo}>
      <View style={styles.row}>
        <View style={styles.shrink}>
          <ProofPhoto url={photo.url} label={t('delivery.proofOf', { number: order.number })} />
        </View>
        {!photo.isReplaced && (
          <IconAction icon="delete-outline" label={t('photo.erase')} isDisabled={isOffline} onPress={() => setIsAsking(true)} />
        )}
      </View>
      {photo.captions.map(caption => (
        <MutedText key={caption}>{caption}</MutedText>
      ))}
      {isAsking && (
        <ConfirmDialog
          title={t('photo.eraseQuestion')}
          text={t('photo.eraseHint')}
          confirm={{ label: t('photo.erase'), isDisabled: isOffline }}
          onConfirm={() => erasePhotos(photo.assignmentId)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { paddingTop: space.sm, gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  shrink: { flexShrink: 1 },
});
