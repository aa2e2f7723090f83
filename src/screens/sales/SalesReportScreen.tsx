import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { OfflineBanner } from '../shared/OfflineBanner';
import { Screen } from '../shared/Screen';
import { CurrencyReport } from './summary/CurrencyReport';
import { PeriodReports } from './summary/PeriodReports';

export function SalesReportScreen({ navigation }: ScreenProps<'SalesReport'>): ReactNode {
  return (
    <Screen
      title={t('sales.report.title')}
      headerAccessory={
        <IconButton
          label={t('sales.report.export')}
          icon={Download}
          variant="header"
          onPress={() => navigation.navigate('ExportData')}
        />
      }
    >
      <OfflineBanner message={t('sales.list.offline')} />
      <PeriodReports
        renderReport={(report, _index, reportCount) => (
          <CurrencyReport report={report} isCurrencyNamed={reportCount > 1} />
        )}
      />
    </Screen>
  );
}
