import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  Dialog,
  IconTile,
  Row,
  showErrorToast,
  Text,
  Touchable,
  type IconComponent,
} from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

interface AttentionCardProps {
  kind: 'payment' | 'refund';
  icon: IconComponent;
  title: string;
  message: string;
  amount: string;
  time: string;
  /** Offers Record result at once. Otherwise it appears after a check that found nothing. */
  needsManualResult: boolean;
  /** Resolves to whether the outcome is now known. */
  onCheck: () => Promise<boolean>;
  onRecordResult: (wasApproved: boolean) => Promise<unknown>;
  /** Opens the sale. */
  onOpen?: () => void;
}

/** A terminal operation with an unknown outcome, and the two ways to resolve it. */
export function AttentionCard(props: AttentionCardProps): ReactNode {
  const { kind, icon, title, amount, time, needsManualResult, onOpen } = props;
  const [isStillUnknown, setIsStillUnknown] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const check = useAction(async () => {
    setIsStillUnknown(false);
    setIsStillUnknown(!(await props.onCheck()));
  }, showErrorToast);
  const record = useAction(async (wasApproved: boolean) => {
    setIsDialogOpen(false);
    await props.onRecordResult(wasApproved);
  }, showErrorToast);
  useAnnouncement(isStillUnknown ? t('sales.attention.stillUnknown') : undefined);

  const heading = (
    <Row gap="md">
      <IconTile icon={icon} tone="warning" />
      <Column isFlexible>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textSecondary">{`${amount} · ${time}`}</Text>
      </Column>
    </Row>
  );

  return (
    <Card>
      {onOpen ? (
        <Touchable label={`${title}, ${amount}, ${time}`} hitSlop={8} onPress={onOpen}>
          {heading}
        </Touchable>
      ) : (
        heading
      )}
      <Text variant="caption" color="textSecondary">
        {isStillUnknown && !needsManualResult ? t('sales.attention.stillUnknown') : props.message}
      </Text>
      <Row gap="sm" style={styles.actions}>
        <Button
          label={t('sales.attention.checkStatus')}
          variant="tinted"
          size="small"
          isBusy={check.isBusy}
          onPress={check.run}
          style={styles.action}
        />
        {(needsManualResult || isStillUnknown) && (
          <Button
            label={t('sales.attention.recordResult')}
            variant="secondary"
            size="small"
            isBusy={record.isBusy}
            onPress={() => setIsDialogOpen(true)}
            style={styles.action}
          />
        )}
      </Row>
      <Dialog
        title={t(`sales.attention.${kind}.question`)}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
      >
        <Text variant="rowBody" color="textSecondary">
          {t(`sales.attention.${kind}.instructions`, { amount, time })}
        </Text>
        <Column gap="sm" style={{ marginTop: spacing.sm }}>
          <Button
            label={t(`sales.attention.${kind}.yes`)}
            variant="secondary"
            onPress={() => record.run(true)}
          />
          <Button
            label={t(`sales.attention.${kind}.no`)}
            variant="secondary"
            onPress={() => record.run(false)}
          />
          <Button
            label={t('sales.attention.notNow')}
            variant="ghost"
            onPress={() => setIsDialogOpen(false)}
          />
        </Column>
      </Dialog>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, flexShrink: 1 },
});
