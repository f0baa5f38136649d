import { seoulDay } from '@naranhi/domain/common/time';
import { refusalToApply } from '@naranhi/domain/verification/verification';
import type { ReactElement } from 'react';

import { Body } from '../../components/ui/Body';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FactRow } from '../../components/ui/Facts';
import { PushedHeader } from '../../components/ui/Headers';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { StandingSummary } from '../../components/verification/Standing';
import { useStanding } from '../../hooks/useVerification';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { ApplicationForm } from './ApplicationForm';

export function VerificationScreen({ navigation }: ScreenProps<'Verification'>): ReactElement {
  const { t, longDay } = useWords();
  const query = useStanding();

  return (
    <Screen header={<PushedHeader title={t('verification.title')} />}>
      <Loaded query={query}>
        {({ standing, latest }) =>
          refusalToApply(standing) ? (
            <Body onRefresh={query.refetch}>
              <Card>
                <StandingSummary standing={standing} reason={latest?.reason} />
              </Card>
              {latest && (
                <Card look="flat">
                  <FactRow label={t('verification.businessName')} value={latest.businessName} />
                  <FactRow
                    label={t('verification.registrationNumber')}
                    value={latest.registrationNumber}
                  />
                  <FactRow
                    label={t('verification.appliedAt')}
                    value={longDay(seoulDay(latest.createdAt))}
                  />
                  {latest.decidedAt !== null && (
                    <FactRow
                      label={t('verification.approvedAt')}
                      value={longDay(seoulDay(latest.decidedAt))}
                    />
                  )}
                </Card>
              )}
              <Notice icon="lock-outline">{t('verification.whoSeesIt')}</Notice>
              <Button
                size="pill"
                label={t('offers.findRequest')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Browse' })}
              />
            </Body>
          ) : (
            <ApplicationForm standing={standing} latest={latest} />
          )
        }
      </Loaded>
    </Screen>
  );
}
