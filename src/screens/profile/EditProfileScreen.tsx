import { zodResolver } from '@hookform/resolvers/zod';
import {
  CURRENCIES,
  formatAmount,
  MAX_PROFILE_NAME_LENGTH,
  profileInputSchema,
  type ProfileInput,
} from '@snaptill/domain';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import {
  Button,
  Card,
  FormTextField,
  PickerField,
  showErrorToast,
  showToast,
  useConfirm,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSession } from '../../hooks/useSession';
import { getErrorMessage, t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { getErrorCode } from '../../services/AppError';
import { OfflineBanner } from '../shared/OfflineBanner';
import { Screen } from '../shared/Screen';

const EXAMPLE_PRICE_MINOR = 1200;

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: t('profile.currencyOption', { name, code }),
})).sort((first, second) => (first.label < second.label ? -1 : 1));

const resolver = zodResolver(profileInputSchema, {
  error: () => t('common.tooLong', { count: MAX_PROFILE_NAME_LENGTH }),
});

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { profile: profileStore, services } = useSession();
  const { profile, updateProfile, assertCurrencyAllowed } = profileStore.getState();
  const confirm = useConfirm();
  const { control, handleSubmit, setError, formState } = useForm<ProfileInput>({
    resolver,
    defaultValues: {
      name: profile.name,
      businessName: profile.businessName,
      currency: profile.currency,
    },
  });
  const releaseGuard = useDiscardGuard(formState.isDirty);

  function confirmCurrency(currency: string): Promise<boolean> {
    const [before, after] = [profile.currency, currency].map((code) =>
      formatAmount(EXAMPLE_PRICE_MINOR, code, services.device.locale),
    );
    return confirm({
      title: t('profile.currencyChange.title', { currency }),
      message: t('profile.currencyChange.message', { before, after }),
      confirmLabel: t('profile.currencyChange.confirm'),
    });
  }

  const save = useAction(
    handleSubmit(async (input) => {
      assertCurrencyAllowed(input.currency);
      if (input.currency !== profile.currency && !(await confirmCurrency(input.currency))) return;
      await updateProfile(input);
      showToast({ tone: 'success', title: t('profile.saved') });
      releaseGuard();
      navigation.goBack();
    }),
    (error) => {
      if (getErrorCode(error) !== 'currency_exponent_differs') showErrorToast(error);
      else setError('currency', { message: getErrorMessage(error) });
    },
  );

  return (
    <Screen
      title={t('profile.editProfile')}
      footer={<Button label={t('common.save')} isBusy={save.isBusy} onPress={() => save.run()} />}
    >
      <OfflineBanner message={t('profile.offlineHint')} />
      <Card>
        <FormTextField
          control={control}
          name="businessName"
          label={t('profile.businessName')}
          hint={t('profile.businessNameHint')}
          autoCapitalize="words"
          autoComplete="organization"
        />
        <FormTextField
          control={control}
          name="name"
          label={t('profile.name')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <Controller
          control={control}
          name="currency"
          render={({ field, fieldState }) => (
            <PickerField
              label={t('profile.currency')}
              options={CURRENCY_OPTIONS}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Card>
    </Screen>
  );
}
