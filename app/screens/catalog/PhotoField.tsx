import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { useAction } from '../../hooks/useAction';
import { useUnsavedPhotos } from '../../hooks/useCatalog';
import { usePhoto } from '../../hooks/usePhoto';
import type { EditedProduct } from '../../services/catalog/catalogDrafts';
import type { KeptPhoto, PhotoSource } from '../../services/photos/photoParts';
import { size, space } from '../../utils/theme';
import { ProductPicture } from './ProductPicture';

interface PhotoFieldProps {
  product: Pick<EditedProduct, 'photo' | 'photo_url'>;
  onChange: (photo: KeptPhoto | null) => void;
}

export function PhotoField({ product, onChange }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { take, isCameraRefused } = usePhoto(null);
  const noteUnsaved = useUnsavedPhotos();
  const taking = useAction(async (source: PhotoSource) => {
    const photo = await take(source);
    if (!photo) return;
    noteUnsaved(photo);
    onChange(photo);
  }, 'inline');

  return (
    <Panel title={t('catalog.photo')}>
      <View style={styles.row}>
        <ProductPicture product={product} edge={2 * size.mainAction} label={t('catalog.photo')} />
        <View style={styles.buttons}>
          <ActionButton
            label={t('catalog.camera')}
            icon="photo-camera"
            isDisabled={taking.isRunning}
            onPress={() => taking.run('camera')}
          />
          <ActionButton label={t('catalog.gallery')} icon="image" isDisabled={taking.isRunning} onPress={() => taking.run('gallery')} />
        </View>
      </View>
      {(product.photo ?? product.photo_url) !== null && (
        <ActionButton kind="plain" isDestructive label={t('photo.remove')} onPress={() => onChange(null)} />
      )}
      {isCameraRefused && <Notice text={t('photo.cameraRefused')} />}
      {taking.failure !== null && <Notice tone="danger" text={taking.failure} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  buttons: { flex: 1, gap: space.sm },
});
