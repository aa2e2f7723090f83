import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { createStyles, radius, spacing } from '../../theme';
import { BareInput, type BareInputProps } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SearchFieldProps extends Omit<BareInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.outline, isFocused && styles.focused]}>
      <Icon icon={Search} color="placeholder" />
      <BareInput
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={styles.content}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {inputProps.value !== '' && (
        <IconButton
          label={t('common.clearSearch')}
          icon={X}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

/** Looks like a `SearchField` and opens the view that holds the real one. */
export function SearchButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.outline}>
      <Icon icon={Search} color="placeholder" />
      <Text color="placeholder" numberOfLines={1} style={styles.content}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  content: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
}));
