import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface Props {
  offerCount: number;
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

export function CloseRequestDialog({ offerCount, onConfirm, onClose }: Props): ReactElement {
  const { t } = useWords();
  return (
    <ConfirmDialog
      isDestructive
      icon="close-circle-outline"
      title={t('market.closing.title')}
      detail={t('market.closing.detail', { count: offerCount })}
      confirmLabel={t('market.closing.confirm')}
      dismissLabel={t('market.closing.dismiss')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
