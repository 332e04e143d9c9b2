import { isOpenAssignment } from '@merchant-delivery/domain/assignments';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { IconAction } from '../../components/IconAction';
import { InlineBanner } from '../../components/InlineBanner';
import { MutedText } from '../../components/MutedText';
import { useProofTaking } from '../../hooks/delivery/useProof';
import { usePalette } from '../../hooks/display/usePalette';
import { usePhoto } from '../../hooks/photos/usePhoto';
import type { Job } from '../../stores/riderStore';
import { radius, space } from '../../utils/theme';
import { DiscardProofButton } from './DiscardProofButton';
import { ProofStatus } from './ProofStatus';

/** Takes a job's photo, and shows it until the server has it. `hint` stands in while there is none. */
export function ProofPicker({ job, hint }: { job: Job; hint?: string }): ReactElement {
  const { t } = useTranslation();
  const { neutral } = usePalette().tones;
  const { proof, take, isPreparing } = useProofTaking(job);
  const { uri, isCameraRefused } = usePhoto(proof?.photo);
  // A photo from the door cannot be taken again, so no later one may push it out before it is sent.
  const isFromTheDoor = proof !== undefined && !proof.isLate && !isOpenAssignment(job);
  const firstLabel = job.proof_photo_url === null ? 'photo.take' : 'photo.replace';

  return (
    <>
      {proof && (
        <>
          <Image
            key={proof.photo.id}
            source={uri}
            cachePolicy="none"
            contentFit="contain"
            accessibilityLabel={t('photo.preview')}
            style={[styles.preview, { backgroundColor: neutral.background }]}
          />
          {!isPreparing && <ProofStatus proof={proof} />}
        </>
      )}
      {!proof && hint !== undefined && <MutedText>{hint}</MutedText>}
      {isCameraRefused && <InlineBanner icon="no-photography" text={t('photo.cameraRefused')} />}
      {take.error !== null && <InlineBanner tone="danger" text={take.error} />}
      <View style={styles.buttons}>
        {!isFromTheDoor && (
          <>
            <ActionButton
              icon="photo-camera"
              label={t(proof ? 'photo.retake' : firstLabel)}
              isLoading={isPreparing}
              onPress={() => take.run('camera')}
              style={styles.grow}
            />
            <IconAction icon="photo-library" label={t('photo.gallery')} isDisabled={isPreparing} onPress={() => take.run('gallery')} />
          </>
        )}
        {proof && !isPreparing && <DiscardProofButton proof={proof} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: 180, borderRadius: radius.md },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.sm },
  grow: { flex: 1 },
});
