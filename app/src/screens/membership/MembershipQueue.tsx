import type { QueuedPlusRequest } from '@naranhi/domain/membership/membership';
import { type ReactElement, useState } from 'react';

import { ReasonSheet } from '../../components/form/ReasonSheet';
import { PlusRequestCard } from '../../components/membership/PlusRequestCard';
import { TermSheet } from '../../components/membership/TermSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { useDeclinePlus, useGrantPlus, usePlusQueue } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../i18n/words';
import { showToast } from '../../utils/toast';

export function MembershipQueue(): ReactElement {
  const { t } = useWords();
  const now = useNow();
  const queue = usePlusQueue();
  const [granting, setGranting] = useState<QueuedPlusRequest>();
  const [declining, setDeclining] = useState<QueuedPlusRequest>();

  return (
    <>
      <PagedList
        pages={queue}
        renderItem={(request) => (
          <PlusRequestCard
            request={request}
            now={now}
            onGrant={() => setGranting(request)}
            onDecline={() => setDeclining(request)}
          />
        )}
        empty={
          <EmptyState
            icon="crown-outline"
            title={t('membership.queue.empty')}
            detail={t('membership.queue.emptyDetail')}
          />
        }
      />
      {granting && <GrantSheet request={granting} onClose={() => setGranting(undefined)} />}
      {declining && <DeclineSheet request={declining} onClose={() => setDeclining(undefined)} />}
    </>
  );
}

interface DecisionProps {
  request: QueuedPlusRequest;
  onClose(): void;
}

function GrantSheet({ request, onClose }: DecisionProps): ReactElement {
  const { t, alias } = useWords();
  const grantPlus = useGrantPlus();
  const applicant = { alias: alias(request.alias) };
  return (
    <TermSheet
      title={t('membership.queue.grantTitle')}
      detail={t('membership.queue.grantDetail', applicant)}
      confirmLabel={t('membership.queue.grantTitle')}
      plusUntil={request.plusUntil}
      initialMonths={request.months}
      onConfirm={async (months) => {
        await grantPlus(request.id, months);
        showToast(t('membership.queue.granted', applicant));
      }}
      onClose={onClose}
    />
  );
}

function DeclineSheet({ request, onClose }: DecisionProps): ReactElement {
  const { t, alias } = useWords();
  const declinePlus = useDeclinePlus();
  const applicant = { alias: alias(request.alias) };
  return (
    <ReasonSheet
      isDestructive
      title={t('membership.queue.declineTitle')}
      detail={t('membership.queue.declineDetail', applicant)}
      confirmLabel={t('membership.queue.declineTitle')}
      draftKey={`declinePlus.${request.id}`}
      onConfirm={async (reason) => {
        await declinePlus(request.id, reason);
        showToast(t('membership.queue.declined', applicant));
      }}
      onClose={onClose}
    />
  );
}
