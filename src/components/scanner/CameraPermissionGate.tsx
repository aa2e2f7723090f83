import { useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactNode } from 'react';
import { AppState, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../i18n';
import { createStyles, spacing } from '../../theme';
import { Button, EmptyState, Header } from '../ui';

interface CameraPermissionGateProps {
  /** The header's title until the camera is allowed. */
  title: string;
  /** Why this screen needs the camera. */
  explanation: string;
  onClose: () => void;
  onOpenSettings: () => void;
  /** A button that continues without the camera. */
  alternative?: ReactNode;
  children: ReactNode;
}

/** Requests the camera permission, and fills the screen with an explanation until it is granted. */
export function CameraPermissionGate({
  title,
  explanation,
  onClose,
  onOpenSettings,
  alternative,
  children,
}: CameraPermissionGateProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const isUndetermined = permission?.status === 'undetermined';

  useEffect(() => {
    if (isUndetermined) void requestPermission();
  }, [isUndetermined, requestPermission]);

  // The seller may have changed the permission in Settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission) return <View style={styles.loading} />;
  if (permission.granted) return children;

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <Header title={title} onBack={onClose} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration="camera"
          title={t(isUndetermined ? 'checkout.camera.promptTitle' : 'checkout.camera.deniedTitle')}
          message={explanation}
        >
          {permission.canAskAgain && (
            <Button label={t('checkout.camera.allow')} onPress={requestPermission} />
          )}
          {!isUndetermined && (
            <Button
              label={t('common.openSettings')}
              variant={permission.canAskAgain ? 'secondary' : 'primary'}
              onPress={onOpenSettings}
            />
          )}
          {alternative}
        </EmptyState>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  loading: { flex: 1, backgroundColor: colors.viewfinder },
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.lg },
}));
