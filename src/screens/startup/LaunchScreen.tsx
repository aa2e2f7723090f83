import type { ReactNode } from 'react';

import { LogoMark } from '../../components/illustrations/LogoMark';
import { Column } from '../../components/ui';
import { t } from '../../i18n';

/** Continues the native splash screen while the session is read from the device. */
export function LaunchScreen(): ReactNode {
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      isFlexible
      align="center"
      justify="center"
    >
      <LogoMark size={160} />
    </Column>
  );
}
