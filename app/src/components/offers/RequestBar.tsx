import type { RequestSummary } from '@naranhi/domain/requests/request';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { RequestFacts } from '../requests/RequestFacts';
import { RequestHeadline } from '../requests/RequestHeadline';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Row, Stack } from '../ui/Stack';
import type { OfferEntry } from './offerValues';

interface Props {
  form: OfferEntry;
  request: RequestSummary;
}

/** Names the request being answered. Its terms open on a tap, and by themselves after an edit. */
export function RequestBar({ form, request }: Props): ReactElement {
  const { t, alias } = useWords();
  const { field: versionRead } = useController({ control: form.control, name: 'requestVersion' });
  const [isReading, setIsReading] = useState(false);
  const wasEdited = request.version > versionRead.value;

  function finishReading(): void {
    setIsReading(false);
    if (wasEdited) versionRead.onChange(request.version);
  }

  return (
    <>
      <Card onPress={() => setIsReading(true)} style={styles.bar}>
        <Row>
          <Stack grow>
            <RequestHeadline request={request} />
          </Stack>
          <Icon name="chevron-right" color="quiet" />
        </Row>
      </Card>
      {(isReading || wasEdited) && (
        <Sheet
          title={wasEdited ? t('offers.edited') : alias(request.ownerAlias)}
          detail={wasEdited ? t('offers.editedDetail') : undefined}
          onClose={finishReading}
        >
          <RequestFacts request={request} />
          <Button label={t('offers.backToOffer')} onPress={finishReading} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { padding: 12 },
});
