import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';

import { Column, Icon, Row, Text, Touchable } from '../../../components/ui';
import { t } from '../../../i18n';
import { createStyles, MIN_TOUCH_SIZE, radius } from '../../../theme';
import { KEY_ROWS, type KeypadKey } from './applyKey';

/** Grows into the free height of its parent. */
export function Keypad({ onKey }: { onKey: (key: KeypadKey) => void }): ReactNode {
  const styles = useStyles();
  return (
    <Column style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys[0]} align="stretch" style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              label={key === 'delete' ? t('checkout.keypad.deleteDigit') : key}
              onPress={() => onKey(key)}
              style={styles.key}
            >
              {key === 'delete' ? (
                <Icon icon={Delete} size={24} color="textSecondary" />
              ) : (
                <Text variant="title" maxFontSizeMultiplier={1.4}>
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  // The 1 pt gaps show the background as the lines between the keys.
  keypad: {
    flexGrow: 3,
    maxHeight: 320,
    gap: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.border,
  },
  row: { flexGrow: 1, gap: 1 },
  key: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));
