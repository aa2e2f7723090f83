import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, type ReactNode } from 'react';

import { Button, Icon, Row, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSession, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import type { Removal } from '../../../stores/checkout/CartState';
import { createStyles, radius, spacing } from '../../../theme';

const UNDO_DURATION_MS = 10_000;

function describeRemoval({ lineName }: Removal): string {
  return lineName === undefined
    ? t('checkout.cart.cleared')
    : t('checkout.cart.removed', { name: lineName });
}

/** Offers to undo the last removal until the next edit, or for `UNDO_DURATION_MS`. */
export function UndoBanner(): ReactNode {
  const styles = useStyles();
  const { undoRemoval, dismissRemoval } = useSession().cart.getState();
  const removal = useSessionStore('cart', (state) => state.removal);
  const message = removal && describeRemoval(removal);
  useAnnouncement(message);

  useEffect(() => {
    if (!removal) return;
    const timer = setTimeout(dismissRemoval, UNDO_DURATION_MS);
    return () => clearTimeout(timer);
  }, [removal, dismissRemoval]);

  if (!removal) return null;
  return (
    <Row gap="sm" style={styles.banner}>
      <Icon icon={Trash} size={18} color="textSecondary" />
      <Text variant="captionStrong" numberOfLines={1} style={styles.message}>
        {message}
      </Text>
      <Button label={t('common.undo')} variant="ghost" size="small" onPress={undoRemoval} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    paddingLeft: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.primaryTint,
  },
  message: { flex: 1 },
}));
