import { formatRate, type Tax } from '@snaptill/domain';
import Percent from 'lucide-react-native/icons/percent';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Column,
  IconTile,
  Row,
  showErrorToast,
  Switch,
  Text,
  Touchable,
} from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

export function TaxRow({ tax, onPress }: { tax: Tax; onPress: () => void }): ReactNode {
  const { taxes, services } = useSession();
  const [requestedIsActive, setRequestedIsActive] = useState(tax.isActive);
  const toggle = useAction((isActive: boolean) => {
    setRequestedIsActive(isActive);
    const { name, ratePct, isDefault } = tax;
    return taxes.getState().saveTax({ name, ratePct, isDefault, isActive }, tax.id);
  }, showErrorToast);
  const isActive = toggle.isBusy ? requestedIsActive : tax.isActive;
  const rate = t('taxes.ratePercent', { rate: formatRate(tax.ratePct, services.device.locale) });

  return (
    <Row style={styles.row}>
      <Touchable
        label={t('taxes.editLabel', { name: tax.name })}
        accessibilityHint={tax.isDefault ? `${rate}, ${t('taxes.default')}` : rate}
        onPress={onPress}
        style={styles.details}
      >
        <IconTile icon={Percent} tone={isActive ? 'primary' : 'neutral'} />
        <Column gap="xs" isFlexible>
          <Text variant="rowTitle">{tax.name}</Text>
          <Row gap="sm" style={styles.wrapping}>
            <Text variant="caption" color="textSecondary" isTabular>
              {rate}
            </Text>
            {tax.isDefault && <Badge label={t('taxes.default')} tone="primary" />}
          </Row>
        </Column>
      </Touchable>
      <Column align="center">
        <Switch
          label={t('taxes.activeLabel', { name: tax.name })}
          isOn={isActive}
          onChange={toggle.run}
        />
        <Text aria-hidden variant="badge" color="textSecondary" style={styles.switchCaption}>
          {t(isActive ? 'taxes.active' : 'taxes.inactive')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.lg },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  wrapping: { flexWrap: 'wrap' },
  switchCaption: { marginTop: -spacing.xs, marginBottom: spacing.xs },
});
