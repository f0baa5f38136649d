import type { Instant } from '@naranhi/domain/common/time';
import type { Suspension } from '@naranhi/domain/moderation/report';
import { type ReactElement, useState } from 'react';

import { Byline } from '../../components/community/Byline';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { NoteBox } from '../../components/ui/Facts';
import { useLiftSuspension } from '../../hooks/useModeration';
import { useWords } from '../../i18n/words';
import { dotted } from '../../utils/dotted';

export function SuspensionCard(props: { suspension: Suspension; now: Instant }): ReactElement {
  const { id, nickname, role, reason, createdAt } = props.suspension;
  const { t, ago } = useWords();
  const liftSuspension = useLiftSuspension();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Card>
      <Byline
        nickname={nickname}
        detail={dotted(t(`market.roles.${role}`), ago(createdAt, props.now))}
      />
      <NoteBox text={reason} />
      <Button
        needsNetwork
        look="secondary"
        size="small"
        label={t('moderation.lift')}
        spokenLabel={`${t('moderation.lift')}: ${nickname}`}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          icon="account-lock-open-outline"
          title={nickname}
          detail={t('moderation.liftDetail')}
          confirmLabel={t('moderation.lift')}
          onConfirm={() => liftSuspension(id)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}
