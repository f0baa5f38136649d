import { seoulDay } from '@naranhi/domain/common/time';
import type { ReactElement } from 'react';

import { Byline } from '../../components/community/Byline';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { PushedHeader } from '../../components/ui/Headers';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useBlocks, useUnblock } from '../../hooks/useBlocks';
import { useWords } from '../../i18n/words';

export function BlockedAuthorsScreen(): ReactElement {
  const { t, day } = useWords();
  const blocks = useBlocks();
  const unblock = useUnblock();

  return (
    <Screen header={<PushedHeader title={t('community.blocks.list')} />}>
      <PagedList
        pages={blocks}
        renderItem={({ id, nickname, createdAt }) => (
          <Card>
            <Byline
              nickname={nickname}
              detail={t('community.blocks.since', { date: day(seoulDay(createdAt)) })}
            >
              <Button
                needsNetwork
                look="secondary"
                size="small"
                label={t('community.blocks.unblock')}
                spokenLabel={`${t('community.blocks.unblock')}: ${nickname}`}
                onPress={() => unblock(id)}
              />
            </Byline>
          </Card>
        )}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title={t('community.blocks.none')}
            detail={t('community.blocks.noneDetail')}
          />
        }
      />
    </Screen>
  );
}
