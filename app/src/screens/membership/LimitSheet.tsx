import { isOverLimit, requestsToEnd, type Slots } from '@naranhi/domain/membership/slots';
import type { OwnRequest } from '@naranhi/domain/requests/request';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { OpenRequestRow } from '../../components/membership/OpenRequestRow';
import { CloseRequestDialog } from '../../components/requests/CloseRequestDialog';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { NextPage } from '../../components/ui/PagedList';
import { Sheet } from '../../components/ui/Sheet';
import { Stack } from '../../components/ui/Stack';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMembership, useOnFreeSlot } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { useCloseRequest, useMyRequests } from '../../hooks/useRequests';
import { useWords, type Words } from '../../i18n/words';
import { both } from '../../utils/loading';

interface Props {
  /** There is room now, whether through closing, an expiry or a grant of Plus. */
  onSlotFreed(): void;
  onClose(): void;
}

/** Meets a post that the limit refused, with the two ways on. */
export function LimitSheet({ onSlotFreed, onClose }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const now = useNow();
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const membership = useMembership();
  const requests = useMyRequests('open');
  const closeRequest = useCloseRequest();
  const [confirming, setConfirming] = useState<OwnRequest>();
  useOnFreeSlot(onSlotFreed);

  const closeOrConfirm = (request: OwnRequest): unknown =>
    request.offerCount > 0 ? setConfirming(request) : closeRequest(request.id);

  function seePlus(): void {
    onClose();
    navigation.navigate('Membership');
  }

  return (
    <Sheet
      icon="crown-outline"
      title={titleFor(membership.data?.slots, words)}
      detail={`${t('refusals.request_limit')}\n${t('membership.limit.draftSaved')}`}
      onClose={onClose}
    >
      {!isOnline && <Notice icon="cloud-off-outline">{t('common.offlineAction')}</Notice>}
      <Loaded query={both(membership, requests)}>
        {([{ slots }, open]) =>
          slots.limit === 0 ? (
            <Notice>{t('membership.slots.none')}</Notice>
          ) : (
            <Stack>
              {isOverLimit(slots) && (
                <Notice>
                  {t('membership.limit.closeSeveral', { count: requestsToEnd(slots) })}
                </Notice>
              )}
              {soonestToExpireFirst(open).map((request) => (
                <OpenRequestRow
                  key={request.id}
                  request={request}
                  now={now}
                  onClose={() => closeOrConfirm(request)}
                />
              ))}
              <NextPage pages={requests} />
            </Stack>
          )
        }
      </Loaded>
      <Button icon="crown" label={t('membership.seePlus')} onPress={seePlus} />
      {confirming && (
        <CloseRequestDialog
          request={confirming}
          onConfirm={() => closeRequest(confirming.id)}
          onClose={() => setConfirming(undefined)}
        />
      )}
    </Sheet>
  );
}

function titleFor(slots: Slots | undefined, { t }: Words): string {
  if (!slots?.limit) return t('membership.limit.title');
  return isOverLimit(slots)
    ? t('membership.limit.over', slots)
    : t('membership.limit.full', { count: slots.limit });
}

function soonestToExpireFirst(requests: OwnRequest[]): OwnRequest[] {
  return [...requests].sort(
    (one, other) => Date.parse(one.expiresAt) - Date.parse(other.expiresAt),
  );
}
