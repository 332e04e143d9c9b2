import type { PhotoSource } from '@merchant-delivery/domain/photos';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { InlineBanner } from '../../components/InlineBanner';
import { Panel } from '../../components/Panel';
import { useAction } from '../../hooks/forms/useAction';
import { useUnsavedPhotos } from '../../hooks/shop/useCatalog';
import { usePhoto } from '../../hooks/photos/usePhoto';
import type { EditedProduct } from '../../services/catalog/catalogDrafts';
import type { KeptPhoto } from '../../services/photos/photoParts';
import { size, space } from '../../utils/theme';
import { ProductPicture } from './ProductPicture';

interface PhotoFieldProps {
  product: Pick<EditedProduct, 'photo' | 'photo_url'>;
  onChange: (photo: KeptPhoto | null) => void;
  /** Called when a photo is asked for, with whether that went without an error. */
  onTake: (isPrepared: Promise<boolean>) => void;
}

export function PhotoField({ product, onChange, onTake }: PhotoFieldProps): ReactElement {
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
            onPress={() => onTake(taking.run('camera'))}
          />
          <ActionButton
            label={t('catalog.gallery')}
            icon="image"
            isDisabled={taking.isRunning}
            onPress={() => onTake(taking.run('gallery'))}
          />
        </View>
      </View>
      {(product.photo ?? product.photo_url) !== null && (
        <ActionButton kind="plain" isDestructive label={t('photo.remove')} onPress={() => onChange(null)} />
      )}
      {isCameraRefused && <InlineBanner text={t('photo.cameraRefused')} />}
      {taking.error !== null && <InlineBanner tone="danger" text={taking.error} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  buttons: { flex: 1, gap: space.sm },
});
