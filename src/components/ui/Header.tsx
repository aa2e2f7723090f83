import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../i18n';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { LogoMark } from '../illustrations/LogoMark';
import { BrandGradient } from './BrandGradient';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeaderProps {
  title: string;
  /** Shows a back button instead of the logo. */
  onBack?: () => void;
  children?: ReactNode;
}

export function Header({ title, onBack, children }: HeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <BrandGradient style={{ paddingTop: insets.top }}>
      <Row gap="sm" style={styles.bar}>
        {onBack ? (
          <View style={styles.back}>
            <IconButton
              label={t('common.back')}
              icon={ArrowLeft}
              variant="header"
              onPress={onBack}
            />
          </View>
        ) : (
          <LogoMark size={30} />
        )}
        <Text
          variant="title"
          color="onBrand"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        {children}
      </Row>
    </BrandGradient>
  );
}

interface HeaderPillProps {
  text?: string;
  /** What a screen reader announces. */
  label: string;
  leading: ReactNode;
  onPress?: () => void;
}

export function HeaderPill({ text, label, leading, onPress }: HeaderPillProps): ReactNode {
  const styles = useStyles();
  const pill = (
    <Row style={styles.pill}>
      {leading}
      {text !== undefined && (
        <Text variant="badge" color="onBrand" isTabular maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      )}
    </Row>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.pillTarget}>
      {pill}
    </Touchable>
  ) : (
    <View accessible aria-label={label}>
      {pill}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { minHeight: 56, paddingHorizontal: spacing.lg },
  back: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  title: { flex: 1 },
  pillTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    gap: 6,
    minHeight: 28,
    paddingHorizontal: 10,
    borderRadius: radius.full,
    backgroundColor: colors.brandInset,
  },
}));
