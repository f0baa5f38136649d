import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { type Quote, quoteFor } from '@naranhi/domain/brokerage/quote';
import type { Deal } from '@naranhi/domain/deals/deal';
import { type AgentFee, agentFee, type Transaction } from '@naranhi/domain/fees/fees';
import type { ReactElement } from 'react';

import { QuoteLines } from '../../components/brokerage/QuoteLines';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Card } from '../../components/ui/Card';
import { FactRow } from '../../components/ui/Facts';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Sheet } from '../../components/ui/Sheet';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useSettings } from '../../hooks/useAccount';
import { useHandOver } from '../../hooks/useBrokerage';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useWords } from '../../i18n/words';

interface Props {
  deal: Deal;
  transaction: Transaction;
  onHandedOver(caseId: string): void;
  onClose(): void;
}

export function HandOverSheet(props: Props): ReactElement {
  const { t } = useWords();
  const settings = useSettings();
  const kind = props.transaction.method === 'sale' ? 'sale' : 'lease';
  return (
    <Sheet
      title={t('brokerage.handOver.title')}
      detail={t(`brokerage.handOver.${kind}`)}
      onClose={props.onClose}
    >
      <Loaded query={settings}>
        {({ brokerageSharePct }) => (
          <QuoteToAccept {...props} quote={quoteFor(props.transaction, brokerageSharePct)} />
        )}
      </Loaded>
    </Sheet>
  );
}

function QuoteToAccept({
  deal,
  transaction,
  quote,
  onHandedOver,
}: Props & { quote: Quote }): ReactElement {
  const { t } = useWords();
  const handOver = useHandOver();
  const { commissionPct } = deal.offer;
  const form = useEntryForm({
    initial: {},
    schema: brokerageApi.handOver.body,
    toInput: () => ({ quotedFeeKrw: quote.feeKrw }),
    send: (input, key) => handOver(deal.id, input, key).then(({ id }) => onHandedOver(id)),
  });

  return (
    <>
      <QuoteLines quote={quote} method={transaction.method} />
      {commissionPct !== undefined && (
        <AgentComparison agent={agentFee(transaction, commissionPct)} quote={quote} />
      )}
      <Notice icon="shield-check-outline">{t('brokerage.handOver.promise')}</Notice>
      <SubmitButton form={form} label={t('brokerage.handOver.confirm')} />
    </>
  );
}

/** Shown whichever of the two is lower. */
function AgentComparison({ agent, quote }: { agent: AgentFee; quote: Quote }): ReactElement {
  const { t, won } = useWords();
  const savingKrw = agent.totalKrw - quote.totalKrw;
  const amount = won(Math.abs(savingKrw));
  return (
    <Card look="flat">
      <Stack gap={4}>
        <FactRow label={t('brokerage.handOver.agentFee')} value={won(agent.totalKrw)} />
        {savingKrw !== 0 && (
          <Text step="strong" color={savingKrw > 0 ? 'onSuccess' : 'danger'}>
            {t(savingKrw > 0 ? 'brokerage.handOver.cheaper' : 'brokerage.handOver.dearer', {
              amount,
            })}
          </Text>
        )}
        <Text step="caption">{t('brokerage.handOver.replacesAgent')}</Text>
      </Stack>
    </Card>
  );
}
