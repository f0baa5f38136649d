import type { Standing } from '@naranhi/domain/verification/verification';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import type { Tone } from '../../theme/colors';
import { Badge } from '../ui/Badge';
import { NoteBox } from '../ui/Facts';
import { IconDisc, type IconName } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const LOOKS: Record<Standing, { icon: IconName; tone: Tone }> = {
  licence_missing: { icon: 'card-account-details-outline', tone: 'waiting' },
  pending: { icon: 'clock-outline', tone: 'waiting' },
  approved: { icon: 'check-decagram', tone: 'success' },
  rejected: { icon: 'alert-circle-outline', tone: 'danger' },
  revoked: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function StandingBadge({ standing }: { standing: Standing }): ReactElement {
  const { t } = useWords();
  return <Badge {...LOOKS[standing]} label={t(`verification.standings.${standing}.badge`)} />;
}

/** Where a professional stands and what comes next, with the moderator's reason if there is one. */
export function StandingSummary(props: {
  standing: Standing;
  reason: string | null | undefined;
}): ReactElement {
  const { standing, reason } = props;
  const { t } = useWords();
  return (
    <>
      <Row gap={12} align="flex-start">
        <IconDisc tile size={48} name={LOOKS[standing].icon} tone={LOOKS[standing].tone} />
        <Stack grow gap={2}>
          <Text role="heading" step="cardTitle">
            {t(`verification.standings.${standing}.title`)}
          </Text>
          <Text color="secondary">{t(`verification.standings.${standing}.detail`)}</Text>
        </Stack>
      </Row>
      {reason ? <NoteBox text={reason} /> : null}
    </>
  );
}
