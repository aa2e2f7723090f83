import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Percent from 'lucide-react-native/icons/percent';
import Store from 'lucide-react-native/icons/store';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Column,
  Icon,
  IconButton,
  IconTile,
  Row,
  RowGroup,
  showErrorToast,
  Text,
  Touchable,
} from '../../../components/ui';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

const STEPS = [
  { name: 'businessName', icon: Store, route: 'EditProfile' },
  { name: 'tax', icon: Percent, route: 'Taxes' },
  { name: 'terminal', icon: CreditCard, route: 'Terminals' },
] as const;

/** What a new account has left to set up. Nothing once it is dismissed or complete. */
export function SetupChecklist(): ReactNode {
  const navigation = useAppNavigation();
  const { isDismissed, dismiss } = useSessionStore('checklist', (state) => state);
  const isDone = {
    businessName: useSessionStore('profile', (state) => state.profile.businessName !== ''),
    tax: useSessionStore('taxes', (state) => state.taxes.length > 0),
    terminal: useSessionStore('terminals', (state) => state.pairedTerminal !== undefined),
  };
  const doneCount = STEPS.filter(({ name }) => isDone[name]).length;
  if (isDismissed || doneCount === STEPS.length) return null;

  return (
    <RowGroup>
      <Row style={styles.header}>
        <Column isFlexible>
          <Text variant="headline" role="heading">
            {t('inventory.checklist.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('inventory.checklist.progress', { doneCount, stepCount: STEPS.length })}
          </Text>
        </Column>
        <IconButton
          label={t('inventory.checklist.dismiss')}
          icon={X}
          onPress={() => dismiss().catch(showErrorToast)}
        />
      </Row>
      {STEPS.map(({ name, icon, route }) => {
        const step = t(`inventory.checklist.${name}`);
        return (
          <Touchable
            key={name}
            label={isDone[name] ? t('inventory.checklist.done', { step }) : step}
            onPress={() => navigation.navigate(route)}
            style={styles.step}
          >
            <IconTile
              icon={isDone[name] ? Check : icon}
              tone={isDone[name] ? 'success' : 'primary'}
              size={32}
            />
            <Text
              variant="rowTitle"
              color={isDone[name] ? 'textSecondary' : 'text'}
              style={[styles.stepName, isDone[name] && styles.doneStepName]}
            >
              {step}
            </Text>
            <Icon icon={ChevronRight} size={18} color="placeholder" />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  stepName: { flex: 1 },
  doneStepName: { textDecorationLine: 'line-through' },
});
