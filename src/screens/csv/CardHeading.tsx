import type { ReactNode } from 'react';

import { Column, IconTile, Row, Text, type IconComponent } from '../../components/ui';
import type { Tone } from '../../theme';

interface CardHeadingProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  hint: string;
}

export function CardHeading({ icon, tone, title, hint }: CardHeadingProps): ReactNode {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} />
      <Column isFlexible>
        <Text variant="rowTitle" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </Column>
    </Row>
  );
}
