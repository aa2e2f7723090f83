import { getCurrency } from '@snaptill/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import {
  Card,
  Column,
  Divider,
  IconButton,
  IconTile,
  Row,
  Text,
  ValueRow,
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';

export function BusinessCard(): ReactNode {
  const { navigate } = useAppNavigation();
  const { businessName, name, email, currency } = useSessionStore(
    'profile',
    (state) => state.profile,
  );

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Store} size={52} />
        <Column isFlexible>
          <Text
            variant={businessName ? 'title' : 'headline'}
            color={businessName ? 'text' : 'textSecondary'}
            numberOfLines={2}
          >
            {businessName || t('profile.noBusinessName')}
          </Text>
          {[name, email].filter(Boolean).map((detail, index) => (
            <Text key={index} variant="caption" color="textSecondary" numberOfLines={1}>
              {detail}
            </Text>
          ))}
        </Column>
        <IconButton
          label={t('profile.editProfile')}
          icon={Pencil}
          variant="tinted"
          onPress={() => navigate('EditProfile')}
        />
      </Row>
      <Divider />
      <ValueRow
        label={t('profile.currency')}
        value={t('profile.currencyOption', { name: getCurrency(currency).name, code: currency })}
      />
    </Card>
  );
}
