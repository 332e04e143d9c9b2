import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { useProductPhotoUri } from '../../hooks/shop/useCatalog';
import { usePalette } from '../../hooks/display/usePalette';
import type { EditedProduct } from '../../services/catalog/catalogDrafts';
import { radius } from '../../utils/theme';

interface ProductPictureProps {
  product: Pick<EditedProduct, 'photo' | 'photo_url'>;
  edge: number;
  label?: string;
}

export function ProductPicture({ product, edge, label = '' }: ProductPictureProps): ReactElement {
  const { tones, outline } = usePalette();
  const uri = useProductPhotoUri(product);
  return (
    <View style={[styles.frame, { width: edge, height: edge, backgroundColor: tones.neutral.background }]}>
      <AppIcon name="image" color={outline} />
      {uri !== undefined && <Image source={uri} recyclingKey={uri} accessibilityLabel={label} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md, overflow: 'hidden' },
});
