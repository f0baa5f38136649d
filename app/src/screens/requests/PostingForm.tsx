import type { Refusal } from '@naranhi/domain/api/refusal';
import type { Category, RequestInput } from '@naranhi/domain/requests/request';
import { StackActions } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import { isRefusal } from '../../api/failures';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useRequestForm } from '../../hooks/useRequestForm';
import { usePostRequest } from '../../hooks/useRequests';
import { useWords } from '../../i18n/words';
import type { RequestValues } from '../../utils/requestValues';
import { showToast } from '../../utils/toast';
import { LimitSheet } from '../membership/LimitSheet';
import { RequestFormBody } from './RequestFormBody';

interface Props {
  category: Category;
  initial: RequestValues;
  intro: ReactNode;
  repostOf?: string;
  blockedBy?: Refusal | null;
}

/** A form that takes a slot. At the limit it waits for one, and then posts what was typed. */
export function PostingForm(props: Props): ReactElement {
  const { category, initial, repostOf } = props;
  const { t } = useWords();
  const leave = useLeaveScreen();
  const postRequest = usePostRequest();
  const [isAtLimit, setIsAtLimit] = useState(false);
  const form = useRequestForm({ category, initial, requestId: repostOf, send });
  // The sheet explains the limit. A notice would outlast it, and still be there after an upgrade.
  const failure = isRefusal(form.failure, 'request_limit') ? undefined : form.failure;

  async function send(input: RequestInput, idempotencyKey: string): Promise<void> {
    try {
      const { id } = await postRequest({ ...input, repostOf }, idempotencyKey);
      showToast(t('requests.posted'));
      leave(StackActions.replace('RequestDetail', { id }));
    } catch (error) {
      setIsAtLimit(isRefusal(error, 'request_limit'));
      throw error;
    }
  }

  function carryOn(): void {
    setIsAtLimit(false);
    void form.submit();
  }

  return (
    <>
      <RequestFormBody
        form={{ ...form, failure }}
        intro={props.intro}
        sendLabel={t('requests.post')}
        blockedBy={props.blockedBy}
      />
      {isAtLimit && <LimitSheet onSlotFreed={carryOn} onClose={() => setIsAtLimit(false)} />}
    </>
  );
}
