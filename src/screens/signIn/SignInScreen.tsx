import Camera from 'lucide-react-native/icons/camera';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LogoMark } from '../../components/illustrations/LogoMark';
import { Banner, BrandGradient, Button, Column, IconTile, Row, Text } from '../../components/ui';
import { useAccountActions } from '../../hooks/useAccount';
import { getErrorMessage, t } from '../../i18n';
import { createStyles, spacing } from '../../theme';

const BENEFITS = [
  { key: 'snap', icon: Camera, tone: 'accent' },
  { key: 'tax', icon: Percent, tone: 'primary' },
  { key: 'pay', icon: CreditCard, tone: 'success' },
] as const;

export function SignInScreen({ isBusy, error }: { isBusy: boolean; error?: unknown }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { signIn } = useAccountActions();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <BrandGradient style={styles.hero}>
          <LogoMark size={84} />
          <Text variant="hero" color="onBrand" role="heading" maxFontSizeMultiplier={1.3}>
            {t('common.appName')}
          </Text>
          <Text color="onBrandMuted" align="center">
            {t('signIn.promise')}
          </Text>
        </BrandGradient>
        <Column gap="lg" style={styles.panel}>
          {BENEFITS.map(({ key, icon, tone }) => (
            <Row key={key} gap="lg">
              <IconTile icon={icon} tone={tone} size={44} />
              <Column isFlexible>
                <Text variant="headline">{t(`signIn.benefits.${key}.title`)}</Text>
                <Text variant="caption" color="textSecondary">
                  {t(`signIn.benefits.${key}.detail`)}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
      </ScrollView>
      <Column gap="md" style={[styles.footer, { paddingBottom: insets.bottom + spacing.xl }]}>
        {error !== undefined && (
          <Banner
            tone="error"
            title={getErrorMessage(error)}
            action={{ label: t('common.retry'), onPress: signIn }}
          />
        )}
        <Button label={t('signIn.continue')} isBusy={isBusy} onPress={signIn} />
      </Column>
    </View>
  );
}

const PANEL_RADIUS = 28;

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.xl + PANEL_RADIUS,
  },
  panel: {
    marginTop: -PANEL_RADIUS,
    padding: spacing.xl,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.surface,
  },
  footer: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
  },
}));
