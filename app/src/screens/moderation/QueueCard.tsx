import type { Instant } from '@naranhi/domain/common/time';
import { isWriting, type QueueItem } from '@naranhi/domain/moderation/report';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Byline } from '../../components/community/Byline';
import { HiddenBadge } from '../../components/community/PostBadges';
import { ReportedContent } from '../../components/moderation/ReportedContent';
import { ReportReasons } from '../../components/moderation/ReportReasons';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useDismissReports, useRestore } from '../../hooks/useModeration';
import { useWords } from '../../i18n/words';
import { dotted } from '../../utils/dotted';
import { showToast } from '../../utils/toast';
import { DecisionSheet } from './DecisionSheet';
import { SanctionMenu } from './SanctionMenu';

/** Something reported or hidden, with all that a moderator can do about it. */
export function QueueCard({ item, now }: { item: QueueItem; now: Instant }): ReactElement {
  const { content, author, reportCount } = item;
  const { t, ago } = useWords();
  const navigation = useNavigation();
  const dismissReports = useDismissReports();
  const restore = useRestore();
  const [sheet, setSheet] = useState<'uphold' | 'sanction'>();
  const closeSheet = (): void => setSheet(undefined);

  const target = { targetType: content.targetType, targetId: item.id };
  const isReported = reportCount > 0;
  const isHidden = 'postId' in content && content.hiddenReason !== null;
  const hasEnded = 'isLive' in content && !content.isLive;

  async function keep(): Promise<void> {
    await (!isReported && isWriting(target) ? restore(target) : dismissReports(target));
    showToast(t(isHidden ? 'moderation.outcomes.restore' : 'moderation.outcomes.keep'));
  }

  return (
    <Card>
      <Row>
        <Row grow wrap gap={6}>
          <Badge label={t(`moderation.targets.${content.targetType}`)} />
          {isReported && (
            <Badge tone="waiting" label={t('moderation.reports', { count: reportCount })} />
          )}
          {isHidden && <HiddenBadge />}
          {hasEnded && <Badge tone="ended" label={t('moderation.ended')} />}
        </Row>
        <Text step="caption">{ago(item.createdAt, now)}</Text>
      </Row>
      <Byline
        nickname={author?.nickname ?? null}
        detail={dotted(
          author && t(`market.roles.${author.role}`),
          author?.isVerified && t('market.verified'),
          author?.isSuspended && t('moderation.lists.suspended'),
        )}
      >
        {author && (
          <IconButton
            icon="dots-vertical"
            label={t('moderation.sanctions', { nickname: author.nickname })}
            onPress={() => setSheet('sanction')}
          />
        )}
      </Byline>
      <ReportedContent content={content} onOpenPost={(id) => navigation.navigate('Post', { id })} />
      <ReportReasons item={item} />
      <Row>
        <Button
          grow
          needsNetwork
          look="secondary"
          size="small"
          label={t(isHidden ? 'moderation.restore' : 'moderation.keep')}
          onPress={keep}
        />
        {isReported && (
          <Button
            grow
            needsNetwork
            size="small"
            label={t(
              isHidden || hasEnded
                ? 'moderation.uphold'
                : `moderation.decisions.${content.targetType}.action`,
            )}
            onPress={() => setSheet('uphold')}
          />
        )}
      </Row>
      {sheet === 'uphold' && (
        <DecisionSheet decision="uphold" target={target} onClose={closeSheet} />
      )}
      {sheet === 'sanction' && author && (
        <SanctionMenu author={author} target={target} onClose={closeSheet} />
      )}
    </Card>
  );
}
