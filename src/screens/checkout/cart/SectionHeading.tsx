import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, Text, type ButtonProps } from '../../../components/ui';
import { spacing } from '../../../theme';

interface SectionHeadingProps {
  title: string;
  action: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
}

/** A section label with an action, for content that runs to the edges of the screen. */
export function SectionHeading({ title, action }: SectionHeadingProps): ReactNode {
  return (
    <Row style={styles.heading}>
      <Text variant="label" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </Text>
      <Button {...action} variant="ghost" size="small" style={styles.action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: spacing.lg + spacing.xs, paddingRight: spacing.xs },
  title: { flex: 1 },
  action: { maxWidth: '55%' },
});
