import { refusalToEdit, statusAt } from '@naranhi/domain/requests/lifeCycle';
import type { OwnRequest } from '@naranhi/domain/requests/request';
import { StackActions } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { CloseRequestDialog } from '../../components/requests/CloseRequestDialog';
import { Button } from '../../components/ui/Button';
import { PushedHeader } from '../../components/ui/Headers';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useNow } from '../../hooks/useNow';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useCloseRequest, useEditRequest, useOwnRequest } from '../../hooks/useRequests';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { valuesOf } from '../../utils/requestValues';
import { showToast } from '../../utils/toast';
import { RequestFormBody } from './RequestFormBody';

export function EditRequestScreen({ route }: ScreenProps<'EditRequest'>): ReactElement {
  const { t } = useWords();
  return (
    <Screen header={<PushedHeader title={t('requests.titles.edit')} />}>
      <Loaded query={useOwnRequest(route.params.id)}>
        {(request) => <EditingForm request={request} />}
      </Loaded>
    </Screen>
  );
}

function EditingForm({ request }: { request: OwnRequest }): ReactElement {
  const { t } = useWords();
  const leave = useLeaveScreen();
  const editRequest = useEditRequest();
  const refusal = refusalToEdit(request, useNow());
  const form = useRequestForm({
    category: request.category,
    initial: { ...valuesOf(request), autoRepost: request.autoRepost },
    requestId: request.id,
    async send(input) {
      await editRequest(request.id, input);
      showToast(t('requests.saved'));
      leave(StackActions.pop());
    },
  });

  return (
    <RequestFormBody
      form={form}
      intro={<Notice>{t('requests.editNotice')}</Notice>}
      sendLabel={t('requests.save')}
      blockedBy={refusal}
      alternative={<RepostInstead request={request} />}
    />
  );
}

/** Carries changes that came too late over to a new request, closing this one first if need be. */
function RepostInstead({ request }: { request: OwnRequest }): ReactElement {
  const { t } = useWords();
  const leave = useLeaveScreen();
  const closeRequest = useCloseRequest();
  const [isClosing, setIsClosing] = useState(false);
  const isOpen = statusAt(request, useNow()) === 'open';
  const repost = (): void => leave(StackActions.replace('RepostRequest', { id: request.id }));

  return (
    <>
      <Button
        needsNetwork
        look="secondary"
        label={t('requests.repostInstead')}
        onPress={isOpen ? () => setIsClosing(true) : repost}
      />
      {isClosing && (
        <CloseRequestDialog
          request={request}
          onConfirm={() => closeRequest(request.id).then(repost)}
          onClose={() => setIsClosing(false)}
        />
      )}
    </>
  );
}
