import { reason } from '@naranhi/domain/api/refusal';
import { formatWon } from '@naranhi/domain/common/money';
import { readWon } from '@naranhi/domain/common/typedMoney';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Field, type FieldProps } from './Field';
import { Input } from './Input';

// A number pad has no Hangul, so Korean units get keys of their own.
const UNITS = ['억', '천', '만'];
const SMALL_UNITS = ['천', '만'];

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** It never comes to 억, so it has no key for that. */
  isSmall?: boolean;
}

/** Takes `12억 5천` as well as digits, and echoes what it understood. Read it with `wonFrom`. */
export function MoneyField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t, language, won, explain } = useWords();
  const { field, fieldState } = useController({ control: props.form.control, name: props.name });
  const typed: string = field.value;
  const amount = typed.trim() === '' ? undefined : readWon(typed);
  const doubt = typeof amount === 'string' ? explain(reason(amount)) : undefined;
  // The echo is in the other notation, where a slip of a zero or a unit stands out.
  const understood =
    typeof amount === 'number' && (/[억만천]/.test(typed) ? formatWon(amount, 'en') : won(amount));
  const echo = understood !== `₩${typed}` && understood;

  return (
    <Field {...props} help={doubt ?? props.help} errorWording={doubt}>
      <Input
        label={props.label}
        icon="currency-krw"
        inputMode="decimal"
        maxLength={30}
        value={typed}
        onChangeText={field.onChange}
        isInvalid={fieldState.invalid}
        style={styles.amount}
      />
      {(echo || language === 'ko') && (
        <Row gap={0}>
          <Text grow step="strong" color="accentText" style={styles.echo}>
            {echo}
          </Text>
          {language === 'ko' &&
            (props.isSmall ? SMALL_UNITS : UNITS).map((unit) => (
              <Touchable
                key={unit}
                aria-label={t('common.addUnit', { unit, label: props.label })}
                onPress={() => field.onChange(typed + unit)}
              >
                <View style={styles.key}>
                  <Text step="strong" align="center">
                    {unit}
                  </Text>
                </View>
              </Touchable>
            ))}
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  amount: { fontSize: 20, fontWeight: '800' },
  echo: { marginLeft: 4 },
  key: {
    marginLeft: 4,
    paddingVertical: 6,
    borderRadius: radius.tile,
    backgroundColor: colors.panel,
  },
});
