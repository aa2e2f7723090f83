import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Row, Text } from '../../../components/ui';
import { t } from '../../../i18n';
import { createStyles, radius } from '../../../theme';

const STEPS = ['file', 'columns', 'preview'] as const;

export function StepIndicator({ step }: { step: (typeof STEPS)[number] }): ReactNode {
  const styles = useStyles();
  const currentIndex = STEPS.indexOf(step);
  const label = t('csv.steps.label', {
    number: currentIndex + 1,
    total: STEPS.length,
    name: t(`csv.steps.${step}`),
  });

  return (
    <Row gap="sm" accessible aria-label={label}>
      {STEPS.map((name, index) => (
        <Column key={name} gap="xs" isFlexible>
          <View style={[styles.bar, index <= currentIndex && styles.reached]} />
          <Text
            variant="badge"
            color={index === currentIndex ? 'primary' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {t(`csv.steps.${name}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { height: 4, borderRadius: radius.full, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
}));
