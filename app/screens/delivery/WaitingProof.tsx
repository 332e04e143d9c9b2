import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Panel } from '../../components/Panel';
import { usePhoto } from '../../hooks/photos/usePhoto';
import type { PendingProof } from '../../stores/proofStore';
import { radius, size, space } from '../../utils/theme';
import { DiscardProofButton } from './DiscardProofButton';
import { ProofStatus } from './ProofStatus';

/** The photo of a job that has ended, which the shop does not have yet. */
export function WaitingProof({ proof }: { proof: PendingProof }): ReactElement {
  const { t } = useTranslation();
  const { uri } = usePhoto(proof.photo);
  const title = t('delivery.proofOf', { number: proof.orderNumber });

  return (
    <Panel>
      <View style={styles.row}>
        <Image source={uri} cachePolicy="none" accessibilityLabel={t('photo.preview')} style={styles.thumbnail} />
        <Text variant="titleMedium" style={styles.grow}>
          {title}
        </Text>
        <DiscardProofButton proof={proof} />
      </View>
      <ProofStatus proof={proof} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnail: { width: 2 * size.touch, height: 2 * size.touch, borderRadius: radius.md },
  grow: { flex: 1 },
});
