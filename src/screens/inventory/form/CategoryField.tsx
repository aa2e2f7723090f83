import { getCategories } from '@snaptill/domain';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { IconButton, PickerField, TextField } from '../../../components/ui';
import { useCatalogValue } from '../../../hooks/useCatalog';
import { t } from '../../../i18n';
import { useSuggestionMark, type SuggestibleFieldsProps } from './useSuggestionMark';

/** Cannot equal a category, because categories are trimmed. */
const NEW_CATEGORY_OPTION = ' new';

/** Picks one of the categories in use, or takes the name of a new one. */
export function CategoryField(props: SuggestibleFieldsProps): ReactNode {
  const categories = useCatalogValue(getCategories);
  const suggestionMark = useSuggestionMark(props, 'category');
  const [isTyping, setIsTyping] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: props.control, name: 'category' });

  if (isTyping) {
    return (
      <TextField
        ref={ref}
        label={t('inventory.form.newCategory')}
        value={value}
        error={fieldState.error?.message}
        autoFocus
        autoCapitalize="words"
        onChangeText={onChange}
        onBlur={onBlur}
        trailing={
          <IconButton
            label={t('inventory.form.chooseCategory')}
            icon={List}
            onPress={() => setIsTyping(false)}
          />
        }
      />
    );
  }

  const names = value === '' || categories.includes(value) ? categories : [value, ...categories];
  const handleChange = (option: string): void => {
    const isNew = option === NEW_CATEGORY_OPTION;
    setIsTyping(isNew);
    onChange(isNew ? '' : option);
  };
  return (
    <PickerField
      label={t('inventory.form.category')}
      value={value}
      error={fieldState.error?.message}
      options={[
        { value: '', label: t('inventory.form.noCategory') },
        { value: NEW_CATEGORY_OPTION, label: t('inventory.form.newCategoryOption') },
        ...names.map((name) => ({ value: name, label: name })),
      ]}
      onChange={handleChange}
      {...suggestionMark}
    />
  );
}
