import type { Deal } from '@naranhi/domain/deals/deal';
import { refusalToChat } from '@naranhi/domain/deals/lifeCycle';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CancelledBar } from '../../components/deals/CancelledBar';
import { DealSummary } from '../../components/deals/DealSummary';
import { DealStatusBadge } from '../../components/requests/StatusBadges';
import { PushedHeader } from '../../components/ui/Headers';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Row, Stack } from '../../components/ui/Stack';
import { useDeal } from '../../hooks/useDeals';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { GUTTER } from '../../theme/shape';
import { otherParty } from '../../utils/describeDeal';
import { HandOverSection } from '../brokerage/HandOverSection';
import { ChatComposer } from './ChatComposer';
import { ChatThread } from './ChatThread';
import { DealMenu } from './DealMenu';

export function DealRoomScreen({ navigation, route }: ScreenProps<'DealRoom'>): ReactElement {
  const { t } = useWords();
  const query = useDeal(route.params.id);
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);

  return (
    <Screen
      hasComposer
      header={
        <PushedHeader title={t('deals.room')}>
          {query.data && <HeaderActions deal={query.data} />}
        </PushedHeader>
      }
    >
      <Loaded query={query}>
        {(deal) => (
          <>
            <Stack style={[styles.summary, isTyping && styles.folded]}>
              <DealSummary deal={deal} />
              <HandOverSection deal={deal} />
            </Stack>
            <ChatThread chatId={deal.chatId} />
            {refusalToChat(deal) ? (
              <CancelledBar
                deal={deal}
                onRepost={() => navigation.navigate('RepostRequest', { id: deal.requestId })}
              />
            ) : (
              <ChatComposer chatId={deal.chatId} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function HeaderActions({ deal }: { deal: Deal }): ReactElement {
  const { t } = useWords();
  const { displayName, phone } = otherParty(deal);
  return (
    <Row gap={0}>
      {deal.status !== 'active' && <DealStatusBadge status={deal.status} />}
      <IconButton
        icon="phone-outline"
        label={t('deals.call', { name: displayName })}
        onPress={() => Linking.openURL(`tel:${phone}`)}
      />
      <DealMenu deal={deal} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: GUTTER, paddingVertical: 12 },
  folded: { display: 'none' },
});
