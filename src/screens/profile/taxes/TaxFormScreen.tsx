import { zodResolver } from '@hookform/resolvers/zod';
import type { Tax } from '@snaptill/domain';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import {
  Banner,
  Button,
  Card,
  FormTextField,
  RowGroup,
  showErrorToast,
  showToast,
  SwitchRow,
  useConfirm,
} from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSession } from '../../../hooks/useSession';
import { getErrorMessage, t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { getErrorCode } from '../../../services/AppError';
import { OfflineBanner } from '../../shared/OfflineBanner';
import { Screen } from '../../shared/Screen';
import { TaxExample } from './TaxExample';
import { getTaxFormValues, taxFormSchema } from './taxForm';

const SWITCHES = [
  { name: 'isDefault', label: t('taxes.default'), description: t('taxes.defaultHint') },
  { name: 'isActive', label: t('taxes.active'), description: t('taxes.activeHint') },
] as const;

export function TaxFormScreen({ route, navigation }: ScreenProps<'TaxForm'>): ReactNode {
  const session = useSession();
  const { taxes, saveTax, deleteTax } = session.taxes.getState();
  const confirm = useConfirm();
  const [tax] = useState(() => taxes.find(({ id }) => id === route.params?.taxId));
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(taxFormSchema),
    defaultValues: getTaxFormValues(tax, session.services.device.locale),
  });
  const rateText = useWatch({ control, name: 'ratePct' });
  const releaseGuard = useDiscardGuard(formState.isDirty);

  function closeForm(): void {
    releaseGuard();
    navigation.goBack();
  }

  const save = useAction(
    handleSubmit(async (input) => {
      await saveTax(input, tax?.id);
      closeForm();
    }),
    (error) => {
      if (getErrorCode(error) !== 'duplicate_tax_name') showErrorToast(error);
      else setError('name', { message: getErrorMessage(error) }, { shouldFocus: true });
    },
  );

  const deletion = useAction(async ({ id, name }: Tax) => {
    const isConfirmed = await confirm({
      title: t('taxes.deleteTitle', { name }),
      message: t('taxes.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteTax(id);
    showToast({ tone: 'success', title: t('taxes.deleted') });
    closeForm();
  });

  return (
    <Screen
      title={t(tax ? 'taxes.edit' : 'taxes.add')}
      footer={<Button label={t('common.save')} isBusy={save.isBusy} onPress={() => save.run()} />}
    >
      <OfflineBanner message={t('taxes.offlineHint')} />
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('taxes.name')}
          placeholder={t('taxes.namePlaceholder')}
          autoCorrect={false}
          autoFocus={!tax}
        />
        <FormTextField
          control={control}
          name="ratePct"
          label={t('taxes.rate')}
          suffix="%"
          inputMode="decimal"
        />
      </Card>
      <RowGroup>
        {SWITCHES.map(({ name, ...text }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SwitchRow {...text} isOn={field.value} onChange={field.onChange} />
            )}
          />
        ))}
      </RowGroup>
      <TaxExample rateText={rateText} />
      {deletion.error !== undefined && (
        <Banner tone="error" title={getErrorMessage(deletion.error)} />
      )}
      {tax && (
        <Button
          label={t('taxes.delete')}
          icon={Trash}
          variant="dangerGhost"
          isBusy={deletion.isBusy}
          onPress={() => deletion.run(tax)}
        />
      )}
    </Screen>
  );
}
