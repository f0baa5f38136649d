import { refusalToRepost } from '@naranhi/domain/requests/lifeCycle';
import type { ReactElement } from 'react';

import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useNow } from '../../hooks/useNow';
import { useOwnRequest } from '../../hooks/useRequests';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { valuesOf } from '../../utils/requestValues';
import { PostingForm } from './PostingForm';
import { PostingHeader } from './PostingHeader';

export function RepostRequestScreen({ route }: ScreenProps<'RepostRequest'>): ReactElement {
  const { t } = useWords();
  const now = useNow();

  return (
    <Screen header={<PostingHeader title={t('requests.titles.repost')} />}>
      <Loaded query={useOwnRequest(route.params.id)}>
        {(original) => (
          <PostingForm
            category={original.category}
            initial={valuesOf(original)}
            intro={<Notice>{t('requests.repostNotice')}</Notice>}
            repostOf={original.id}
            blockedBy={refusalToRepost(original, now)}
          />
        )}
      </Loaded>
    </Screen>
  );
}
