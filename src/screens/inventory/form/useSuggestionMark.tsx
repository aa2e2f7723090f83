import Sparkles from 'lucide-react-native/icons/sparkles';
import { useFormState } from 'react-hook-form';

import { Badge, type FieldProps } from '../../../components/ui';
import { t } from '../../../i18n';
import type { ProductFormControl } from './useProductForm';

export interface SuggestibleFieldsProps {
  control: ProductFormControl;
  /** Whether the form opened with values that were recognized from a photo. */
  hasSuggestion: boolean;
}

/** Returns the field props that mark a suggested value, until the seller changes it. */
export function useSuggestionMark(
  { control, hasSuggestion }: SuggestibleFieldsProps,
  name: 'name' | 'price' | 'category' | 'description',
): Pick<FieldProps, 'isHighlighted' | 'labelAccessory'> {
  const { dirtyFields, defaultValues } = useFormState({ control, name });
  if (!hasSuggestion || dirtyFields[name] || !defaultValues?.[name]) return {};
  return {
    isHighlighted: true,
    // The price field is half as wide as the others, with no room for a badge.
    labelAccessory: name !== 'price' && (
      <Badge label={t('inventory.form.suggested')} tone="accent" icon={Sparkles} />
    ),
  };
}
