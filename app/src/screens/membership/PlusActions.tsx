import { seoulDay } from '@naranhi/domain/common/time';
import type { Membership, PlusRequest } from '@naranhi/domain/membership/membership';
import { isEndingSoon } from '@naranhi/domain/membership/plus';
import { type ReactElement, useState } from 'react';

import { TermSheet } from '../../components/membership/TermSheet';
import { ActionBar } from '../../components/ui/ActionBar';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Stack';
import { useLeavePlus, useRequestPlus, useWithdrawPlusRequest } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../i18n/words';

/** Requesting or renewing Plus, withdrawing that request, and leaving. */
export function PlusActions({ membership }: { membership: Membership }): ReactElement {
  const { plusUntil, pendingRequest } = membership;
  const { t } = useWords();
  const now = useNow();
  const requestPlus = useRequestPlus();
  const withdrawRequest = useWithdrawPlusRequest();
  const leavePlus = useLeavePlus();
  const [isRequesting, setIsRequesting] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const requestLabel = t(plusUntil ? 'membership.plus.renew' : 'membership.plus.request');

  return (
    <>
      <ActionBar>
        {pendingRequest && <PendingNotice request={pendingRequest} />}
        {!pendingRequest && plusUntil !== null && isEndingSoon(plusUntil, now) && (
          <Notice icon="calendar-clock-outline">{t('membership.plus.endingSoon')}</Notice>
        )}
        <Row gap={12}>
          {plusUntil !== null && (
            <Button
              look="secondary"
              label={t('membership.plus.leave')}
              onPress={() => setIsLeaving(true)}
            />
          )}
          {pendingRequest ? (
            <Button
              grow
              needsNetwork
              look="outlined"
              label={t('membership.plus.withdraw')}
              onPress={() => withdrawRequest(pendingRequest.id)}
            />
          ) : (
            <Button grow icon="crown" label={requestLabel} onPress={() => setIsRequesting(true)} />
          )}
        </Row>
      </ActionBar>

      {isRequesting && (
        <TermSheet
          title={requestLabel}
          detail={t('membership.plus.requestDetail')}
          confirmLabel={t('membership.plus.send')}
          plusUntil={plusUntil}
          onConfirm={requestPlus}
          onClose={() => setIsRequesting(false)}
        />
      )}
      {isLeaving && (
        <ConfirmDialog
          isDestructive
          icon="crown-outline"
          title={t('membership.plus.leaveTitle')}
          detail={t('membership.plus.leaveDetail')}
          confirmLabel={t('membership.plus.leave')}
          dismissLabel={t('membership.plus.stay')}
          onConfirm={leavePlus}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </>
  );
}

function PendingNotice({ request }: { request: PlusRequest }): ReactElement {
  const { t, longDay } = useWords();
  return (
    <Notice icon="clock-outline">
      {t('membership.plus.pending', {
        term: t('common.months', { count: request.months }),
        date: longDay(seoulDay(request.createdAt)),
      })}
    </Notice>
  );
}
