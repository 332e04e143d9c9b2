import { proofError } from '@merchant-delivery/domain/delivery-flow';
import { MINUTE_MS } from '@merchant-delivery/domain/time';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { IconAction } from '../../components/IconAction';
import { MutedText } from '../../components/MutedText';
import { InlineBanner } from '../../components/InlineBanner';
import { Panel } from '../../components/Panel';
import { usePalette } from '../../hooks/display/usePalette';
import { usePhoto } from '../../hooks/photos/usePhoto';
import { useProofSending, useProofTaking } from '../../hooks/delivery/useProof';
import { useNow } from '../../hooks/device/useServerTime';
import type { Job } from '../../stores/riderStore';
import { radius, space } from '../../utils/theme';
import { ProofPhoto } from './ProofPhoto';
import { ProofStatus } from './ProofStatus';

/** The optional photo of a delivery: before the confirmation, and for a day after it. */
export function ProofPanel({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const { neutral } = usePalette().tones;
  const { proof, take } = useProofTaking(job);
  const { discard } = useProofSending(job.id);
  const { uri, isCameraRefused } = usePhoto(proof?.photo);
  const now = useNow(MINUTE_MS);
  const isDelivered = job.status === 'delivered';

  if (job.proof_photo_url !== null) {
    return (
      <Panel title={t('photo.title')}>
        <ProofPhoto url={job.proof_photo_url} label={t('delivery.proofOf', { number: job.order.number })} />
        <MutedText>{t('photo.arrived')}</MutedText>
      </Panel>
    );
  }
  if (isDelivered && !proof && proofError(job, now)) return null;
  return (
    <Panel title={t('photo.title')}>
      {proof ? (
        <>
          <ProofStatus proof={proof} />
          <Image
            key={proof.photo.id}
            source={uri}
            cachePolicy="none"
            contentFit="contain"
            accessibilityLabel={t('photo.preview')}
            style={[styles.preview, { backgroundColor: neutral.background }]}
          />
        </>
      ) : (
        <MutedText>{t(isDelivered ? 'photo.lateHint' : 'photo.hint')}</MutedText>
      )}
      {isCameraRefused && <InlineBanner icon="no-photography" text={t('photo.cameraRefused')} />}
      {take.error !== null && <InlineBanner tone="danger" text={take.error} />}
      <View style={styles.buttons}>
        <ActionButton
          icon="photo-camera"
          label={t(proof ? 'photo.retake' : 'photo.take')}
          isLoading={take.isRunning}
          onPress={() => take.run('camera')}
          style={styles.grow}
        />
        <IconAction icon="photo-library" label={t('photo.gallery')} isDisabled={take.isRunning} onPress={() => take.run('gallery')} />
        {proof && !isDelivered && (
          <IconAction icon="delete-outline" label={t('photo.remove')} isDisabled={take.isRunning} onPress={discard} />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  preview: { height: 180, borderRadius: radius.md },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
});
