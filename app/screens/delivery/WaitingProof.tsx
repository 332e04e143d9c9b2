import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconAction } from '../../components/IconAction';
import { Panel } from '../../components/Panel';
import { usePhoto } from '../../hooks/photos/usePhoto';
import { useProofSending } from '../../hooks/delivery/useProof';
import type { PendingProof } from '../../stores/proofStore';
import { radius, size, space } from '../../utils/theme';
import { ConfirmDialog } from '../shared/ConfirmDialog';
import { ProofStatus } from './ProofStatus';

/** The photo of a finished delivery that the shop does not have yet. It cannot be taken again, so removing it is asked first. */
export function WaitingProof({ proof }: { proof: PendingProof }): ReactElement {
  const { t } = useTranslation();
  const { uri } = usePhoto(proof.photo);
  const { discard } = useProofSending(proof.assignmentId);
  const [isAsking, setIsAsking] = useState(false);
  const title = t('delivery.proofOf', { number: proof.orderNumber });

  return (
    <Panel>
      <View style={styles.row}>
        <Image source={uri} cachePolicy="none" accessibilityLabel={t('photo.preview')} style={styles.thumbnail} />
        <Text variant="titleMedium" style={styles.grow}>
          {title}
        </Text>
        {proof.stage === 'unsent' && <IconAction icon="delete-outline" label={t('photo.remove')} onPress={() => setIsAsking(true)} />}
      </View>
      <ProofStatus proof={proof} />
      {isAsking && (
        <ConfirmDialog
          title={t('photo.removeQuestion')}
          text={t('photo.removeHint')}
          confirm={{ label: t('common.discard') }}
          onConfirm={discard}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnail: { width: size.touch, height: size.touch, borderRadius: radius.md },
  grow: { flex: 1 },
});
