import type { OfferStatus } from '@naranhi/domain/offers/status';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RecentDeals } from '../../components/home/RecentDeals';
import { RecentSection } from '../../components/home/RecentSection';
import { NoOffersYet } from '../../components/offers/NoOffersYet';
import { SentOfferCard } from '../../components/offers/SentOfferCard';
import { Body } from '../../components/ui/Body';
import { Card } from '../../components/ui/Card';
import { FigureTile } from '../../components/ui/Facts';
import { BrandHeader } from '../../components/ui/Headers';
import { IconDisc } from '../../components/ui/Icon';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { SkeletonCards } from '../../components/ui/Waiting';
import { useMyDeals } from '../../hooks/useDeals';
import { useNow } from '../../hooks/useNow';
import { useMyOffers, useOfferCounts } from '../../hooks/useOffers';
import { useWords } from '../../i18n/words';
import { both } from '../../utils/loading';
import { InboxBell } from '../inbox/InboxBell';
import { VerificationPrompt } from '../verification/VerificationPrompt';

export function ProfessionalHomeScreen(): ReactElement {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const now = useNow();
  const home = both(useOfferCounts(), both(useMyOffers(), useMyDeals()));
  const header = (
    <BrandHeader>
      <InboxBell />
    </BrandHeader>
  );

  return (
    <Screen header={header}>
      <Body onRefresh={home.refetch}>
        <VerificationPrompt />
        <WayIntoBrowse onPress={() => navigate('Tabs', { screen: 'Browse' })} />
        <Loaded query={home} skeleton={<SkeletonCards />}>
          {([counts, [offers, deals]]) => (
            <>
              {offers.length === 0 ? (
                <NoOffersYet />
              ) : (
                <OfferCounts
                  counts={counts}
                  onPress={(status) => navigate('MyOffers', { status })}
                />
              )}
              <RecentDeals deals={deals} />
              <RecentSection
                title={t('offers.home.latest')}
                items={offers}
                renderItem={(offer) => <SentOfferCard offer={offer} now={now} />}
                onSeeAll={() => navigate('MyOffers', {})}
              />
            </>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}

function WayIntoBrowse({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useWords();
  return (
    <Card look="hero" onPress={onPress}>
      <Row gap={16}>
        <Stack grow gap={4}>
          <Text step="section" color="onPrimary">
            {t('offers.home.invitation')}
          </Text>
          <Text color="onPrimarySoft">{t('offers.home.invitationDetail')}</Text>
        </Stack>
        <IconDisc name="arrow-right" size={44} tone="waiting" />
      </Row>
    </Card>
  );
}

interface OfferCountsProps {
  counts: Record<OfferStatus, number>;
  onPress(status: OfferStatus): void;
}

function OfferCounts({ counts, onPress }: OfferCountsProps): ReactElement {
  const { t } = useWords();
  return (
    <Row gap={12}>
      {(['sent', 'selected'] as const).map((status) => (
        <FigureTile
          key={status}
          label={t(`offers.home.counts.${status}`)}
          figure={counts[status]}
          onPress={() => onPress(status)}
        />
      ))}
    </Row>
  );
}
