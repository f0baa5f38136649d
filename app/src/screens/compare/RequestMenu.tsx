import type { Instant } from '@naranhi/domain/common/time';
import { refusalToEdit } from '@naranhi/domain/requests/lifeCycle';
import type { OwnRequest } from '@naranhi/domain/requests/request';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MenuRow } from '../../components/ui/MenuRow';
import { Notice } from '../../components/ui/Notice';
import { Sheet } from '../../components/ui/Sheet';
import { Stack } from '../../components/ui/Stack';
import { useWords } from '../../i18n/words';

interface Props {
  request: OwnRequest;
  now: Instant;
  onCloseRequest(): void;
  onClose(): void;
}

export function RequestMenu({ request, now, onCloseRequest, onClose }: Props): ReactElement {
  const { t, explain } = useWords();
  const navigation = useNavigation();
  const whyNotEdit = refusalToEdit(request, now);

  function edit(): void {
    onClose();
    navigation.navigate('EditRequest', { id: request.id });
  }

  return (
    <Sheet title={t('requestDetail.menu')} onClose={onClose}>
      <Stack gap={8}>
        {whyNotEdit ? (
          <Notice icon="pencil-off-outline">{explain(whyNotEdit)}</Notice>
        ) : (
          <MenuRow icon="pencil-outline" label={t('requestDetail.edit')} onPress={edit} />
        )}
        <MenuRow
          isDestructive
          icon="close-circle-outline"
          label={t('market.closing.confirm')}
          onPress={onCloseRequest}
        />
      </Stack>
    </Sheet>
  );
}
