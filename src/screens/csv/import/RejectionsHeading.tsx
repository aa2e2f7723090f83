import type { RowError } from '@snaptill/domain';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, showErrorToast, Text } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { shareRejections } from '../../../stores/csv/shareExports';
import { spacing } from '../../../theme';

export function RejectionsHeading({ rejections }: { rejections: readonly RowError[] }): ReactNode {
  const session = useSession();
  const share = useAction(() => shareRejections(session, rejections), showErrorToast);
  return (
    <Row gap="sm" style={styles.heading}>
      <Text variant="label" color="textSecondary" role="heading" style={styles.title}>
        {t('csv.rejections.title')}
      </Text>
      <Button
        label={t('csv.rejections.share')}
        icon={Share}
        variant="ghost"
        size="small"
        isBusy={share.isBusy}
        onPress={share.run}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -spacing.sm, marginRight: -spacing.md },
  title: { flex: 1, paddingLeft: spacing.xs },
});
