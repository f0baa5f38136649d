import { ownerWord } from '@naranhi/domain/offers/alias';
import type { RequestTerms } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { useWords } from '../../../i18n/words';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Divider, Row } from '../../ui/Stack';
import { RequestFacts } from '../RequestFacts';
import { RequestHeadline } from '../RequestHeadline';

interface Props {
  request: RequestTerms;
  sendLabel: string;
  onSend(): void;
  onClose(): void;
}

export function PreviewSheet({ request, sendLabel, onSend, onClose }: Props): ReactElement {
  const { t } = useWords();
  const alias = t(`market.aliases.${ownerWord(request)}`);

  return (
    <Sheet title={t('requests.previewTitle')} onClose={onClose}>
      <Card>
        <RequestHeadline request={request} />
        <Divider />
        <RequestFacts request={request} />
      </Card>
      <Notice icon="lock-outline">{t('requests.previewPrivacy', { alias })}</Notice>
      <Row>
        <Button grow look="secondary" label={t('requests.keepEditing')} onPress={onClose} />
        <Button grow needsNetwork label={sendLabel} onPress={onSend} />
      </Row>
    </Sheet>
  );
}
