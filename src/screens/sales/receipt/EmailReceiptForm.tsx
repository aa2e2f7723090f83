import { zodResolver } from '@hookform/resolvers/zod';
import { emailAddressSchema, type Transaction } from '@snaptill/domain';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner, Button, Column, FormTextField, IconTile, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../hooks/useSession';
import { getErrorMessage, t } from '../../../i18n';
import { durationMs } from '../../../theme';
import { OfflineBanner } from '../../shared/OfflineBanner';
import { useEmailReceipt } from './useEmailReceipt';

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, t('sales.email.required'))
    .refine((email) => emailAddressSchema.safeParse(email).success, t('sales.email.invalid')),
});

interface EmailReceiptFormProps {
  sale: Transaction;
  onDone: () => void;
}

/** The content of the Email receipt sheet. */
export function EmailReceiptForm({ sale, onDone }: EmailReceiptFormProps): ReactNode {
  const isOnline = useIsOnline();
  const { sendReceipt, isSending, error, sentTo } = useEmailReceipt(sale);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const submit = handleSubmit(({ email }) => sendReceipt(email));
  useAnnouncement(sentTo && t('sales.email.sentTitle'));
  useEffect(() => {
    if (!isOnline) return;
    // With `autoFocus`, the keyboard would open while the sheet is still sliding in.
    const timer = setTimeout(() => setFocus('email'), 2 * durationMs.sheet);
    return () => clearTimeout(timer);
  }, [isOnline, setFocus]);

  if (sentTo) {
    return (
      <Column gap="lg">
        <Column gap="sm" align="center">
          <IconTile icon={MailCheck} tone="success" size={64} isRound />
          <Text variant="title" align="center">
            {t('sales.email.sentTitle')}
          </Text>
          <Text variant="rowBody" color="textSecondary" align="center">
            {sentTo}
          </Text>
        </Column>
        <Button label={t('common.done')} onPress={onDone} />
      </Column>
    );
  }

  return (
    <Column gap="lg">
      <OfflineBanner message={t('sales.email.offline')} />
      {isOnline && error !== undefined && <Banner tone="error" title={getErrorMessage(error)} />}
      <FormTextField
        control={control}
        name="email"
        label={t('sales.email.label')}
        placeholder={t('sales.email.placeholder')}
        hint={t('sales.email.hint')}
        inputMode="email"
        autoCapitalize="none"
        // Autofill would offer the seller's own address.
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Button
        label={t(isSending ? 'sales.email.sending' : 'sales.email.send')}
        isBusy={isSending}
        isDisabled={!isOnline}
        onPress={submit}
      />
    </Column>
  );
}
