import type { Fit } from '@naranhi/domain/matches/match';
import type { ReactElement } from 'react';

import { useWords, type Words } from '../../i18n/words';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Stack';

export function FitBadges({ fit }: { fit: Fit }): ReactElement {
  const labels = describeFit(fit, useWords());
  return (
    <Row wrap gap={6}>
      {labels.map((label) => (
        <Badge key={label} tone="soft" icon="check" label={label} />
      ))}
    </Row>
  );
}

function describeFit(fit: Fit, words: Words): string[] {
  const { t, won } = words;
  return [
    fit.underBudgetKrw > 0
      ? t('matches.fit.underBudget', { amount: won(fit.underBudgetKrw) })
      : t('matches.fit.atBudget'),
    ...(fit.underRentKrw === null ? [] : [describeRent(fit.underRentKrw, words)]),
    fit.extraAreaM2 > 0
      ? t('matches.fit.larger', { area: fit.extraAreaM2 })
      : t('matches.fit.sameArea'),
    fit.distanceM < 1000
      ? t('matches.fit.metres', { metres: fit.distanceM })
      : t('matches.fit.kilometres', { km: (fit.distanceM / 1000).toFixed(1) }),
    t('matches.fit.early', { count: fit.daysEarly }),
  ];
}

function describeRent(underRentKrw: number, { t, won }: Words): string {
  return underRentKrw > 0
    ? t('matches.fit.underRent', { amount: won(underRentKrw) })
    : t('matches.fit.atRent');
}
