import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { Banner, Button, Column, Section } from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../shared/Screen';
import { CategoryField } from './form/CategoryField';
import { DetailFields } from './form/DetailFields';
import { MainFields } from './form/MainFields';
import { PhotoWell } from './form/PhotoWell';
import { StockFields } from './form/StockFields';
import { TaxChecklist } from './form/TaxChecklist';
import { useProductActions } from './form/useProductActions';
import { useProductForm } from './form/useProductForm';

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>): ReactNode {
  const params = route.params ?? {};
  const productForm = useProductForm(params);
  const { save, remove } = useProductActions(productForm, params);
  const { form, original } = productForm;
  const { control } = form;
  const hasSuggestion = params.snap?.suggestion !== undefined;

  const setBarcode = (barcode: string): void =>
    form.setValue('barcode', barcode, { shouldDirty: true, shouldValidate: true });

  return (
    <Screen
      title={t(original ? 'inventory.form.editTitle' : 'inventory.form.addTitle')}
      footer={
        <Button
          label={t(params.scannedBarcode ? 'inventory.form.saveAndAdd' : 'common.save')}
          isBusy={save.isBusy}
          onPress={() => save.run()}
        />
      }
    >
      {hasSuggestion && (
        <Banner tone="accent" icon={Sparkles} title={t('inventory.form.suggestionNotice')} />
      )}
      <PhotoWell control={control} />
      <Column gap="md">
        <MainFields
          control={control}
          hasSuggestion={hasSuggestion}
          onNameSubmit={() => form.setFocus('price')}
        />
        <CategoryField control={control} hasSuggestion={hasSuggestion} />
      </Column>
      <Section title={t('inventory.taxes.title')}>
        <TaxChecklist control={control} />
      </Section>
      <Section title={t('inventory.detail.details')}>
        <DetailFields control={control} hasSuggestion={hasSuggestion} onBarcodeScan={setBarcode} />
      </Section>
      <Section title={t('inventory.form.stockSection')}>
        <StockFields control={control} />
      </Section>
      {original && (
        <Button
          label={t('inventory.form.delete')}
          icon={Trash2}
          variant="dangerGhost"
          onPress={() => remove.run(original)}
        />
      )}
    </Screen>
  );
}
