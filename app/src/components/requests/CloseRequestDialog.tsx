import type { OwnRequest } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { describeRequest } from '../../utils/describeRequest';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface Props {
  request: OwnRequest;
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

export function CloseRequestDialog({ request, onConfirm, onClose }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  return (
    <ConfirmDialog
      isDestructive
      icon="close-circle-outline"
      title={t('market.closing.title', { name: describeRequest(request, words).title })}
      detail={t('market.closing.detail', { count: request.offerCount })}
      confirmLabel={t('market.closing.confirm')}
      dismissLabel={t('market.closing.dismiss')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
