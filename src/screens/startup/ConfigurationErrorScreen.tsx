import type { ReactNode } from 'react';

import { AppFrame } from '../../components/AppFrame';
import { Card, EmptyState, Text } from '../../components/ui';
import { t } from '../../i18n';
import { StandaloneScreen } from './StandaloneScreen';

/** The root component of a build whose settings are missing or invalid. */
export function ConfigurationErrorScreen({ problems }: { problems: readonly string[] }): ReactNode {
  return (
    <AppFrame>
      <StandaloneScreen>
        <EmptyState
          illustration="error"
          title={t('common.configuration.title')}
          message={t('common.configuration.message')}
        />
        <Card>
          {problems.map((problem) => (
            <Text key={problem} variant="caption" selectable>
              {problem}
            </Text>
          ))}
        </Card>
      </StandaloneScreen>
    </AppFrame>
  );
}
