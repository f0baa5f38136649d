import type { BrokerageCase } from '@naranhi/domain/brokerage/case';
import { isSigned } from '@naranhi/domain/brokerage/progress';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { describeHomeName, describeTransaction } from '../../utils/describeCase';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { QuoteLines } from './QuoteLines';
import { StageBadge } from './StageBadge';

/** Names the home and its price. For those who may see the fee, a tap on it shows the arithmetic. */
export function CaseHero({ brokerageCase }: { brokerageCase: BrokerageCase }): ReactElement {
  const words = useWords();
  const { t, won } = words;
  const [showsArithmetic, setShowsArithmetic] = useState(false);
  const { stage, transaction } = brokerageCase;
  const isFixed = isSigned(brokerageCase);
  const endedFree = stage === 'cancelled' && !isFixed;
  const quote = endedFree ? undefined : brokerageCase.quote;

  return (
    <Card look="hero" style={styles.hero}>
      <Row spread wrap>
        <Stack gap={2} style={styles.home}>
          <Text step="subhead" color="onPrimary">
            {describeHomeName(brokerageCase, words)}
          </Text>
          <Text step="small" color="onPrimarySoft">
            {describeTransaction(transaction, words)}
          </Text>
        </Stack>
        {stage === 'cancelled' && <StageBadge stage={stage} method={transaction.method} />}
        {quote && (
          <Touchable onPress={() => setShowsArithmetic(true)} style={styles.fee}>
            <View style={styles.pill}>
              <Text step="strong" color="onHighlight">
                {won(quote.totalKrw)}
              </Text>
              <Icon name="information-outline" size={14} color="onHighlight" />
            </View>
            <Text step="caption" color="onPrimarySoft" align="center">
              {t(isFixed ? 'brokerage.fixedFee' : 'brokerage.estimatedFee')}
            </Text>
          </Touchable>
        )}
      </Row>
      {quote && showsArithmetic && (
        <Sheet title={t('brokerage.quote.title')} onClose={() => setShowsArithmetic(false)}>
          <QuoteLines quote={quote} method={transaction.method} isFixed={isFixed} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { padding: 16 },
  home: { flexShrink: 1 },
  fee: { gap: 4 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.highlight,
  },
});
