import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, View } from 'react-native';

import { ProductImage } from '../../../components/ProductImage';
import {
  Column,
  Icon,
  IconButton,
  Row,
  showErrorToast,
  Text,
  Touchable,
} from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { usePhotoUri } from '../../../hooks/useCatalog';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { pickLibraryPhoto } from '../../../services/photos/pickLibraryPhoto';
import { createStyles, radius, spacing, useTheme } from '../../../theme';
import type { ProductFormControl } from './useProductForm';

const PHOTO_SIZE = 72;

/** Shows the product's photo, and replaces it with one from the library. */
export function PhotoWell({ control }: { control: ProductFormControl }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { uid, services, photoCleaner } = useSession();
  const { value: photoPath, onChange } = useController({ control, name: 'photoPath' }).field;
  const photoUri = usePhotoUri(photoPath || undefined, 'thumbnail');

  // When the form closes, the cleaner keeps whichever of these photos the product ended up with.
  const [shownPhotoPaths] = useState(() => new Set([photoPath]));
  useEffect(
    () => () => shownPhotoPaths.forEach(photoCleaner.releasePhoto),
    [photoCleaner, shownPhotoPaths],
  );

  const choosePhoto = useAction(async () => {
    const sourceUri = await pickLibraryPhoto();
    if (!sourceUri) return;
    const newPhotoPath = await services.photos.savePhoto(uid, sourceUri);
    shownPhotoPaths.add(newPhotoPath);
    onChange(newPhotoPath);
  }, showErrorToast);

  const label = t(photoPath ? 'inventory.form.changePhoto' : 'inventory.form.addPhoto');
  return (
    <Row gap="sm">
      <Touchable
        label={label}
        aria-busy={choosePhoto.isBusy}
        onPress={() => choosePhoto.run()}
        style={styles.target}
      >
        {photoPath && !choosePhoto.isBusy ? (
          <ProductImage name="" uri={photoUri} size={PHOTO_SIZE} />
        ) : (
          <View style={styles.emptyWell}>
            {choosePhoto.isBusy ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <Icon icon={ImagePlus} size={26} color="primary" />
            )}
          </View>
        )}
        <Column isFlexible>
          <Text variant="rowTitle" color="primary">
            {label}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('inventory.form.photoHint')}
          </Text>
        </Column>
      </Touchable>
      {photoPath !== '' && (
        <IconButton
          label={t('inventory.form.removePhoto')}
          icon={Trash2}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  emptyWell: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
