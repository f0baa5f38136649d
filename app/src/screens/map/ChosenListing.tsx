import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ListingCard } from '../../components/browse/ListingCard';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { Row, Stack } from '../../components/ui/Stack';
import { SkeletonCards } from '../../components/ui/Waiting';
import { useListing } from '../../hooks/useListings';
import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius, shadows } from '../../theme/shape';

interface Props {
  id: string;
  onOpen(): void;
  onSendOffer(): void;
  onClose(): void;
}

/** The card of the chosen pin, floating over the foot of the map. */
export function ChosenListing({ id, onOpen, onSendOffer, onClose }: Props): ReactElement {
  const { t } = useWords();
  const query = useListing(id);
  return (
    <Stack aria-live="polite" gap={8} style={styles.panel}>
      <ScrollView alwaysBounceVertical={false}>
        <Loaded query={query} skeleton={<SkeletonCards count={1} />}>
          {(listing) => <ListingCard listing={listing} onPress={onOpen} />}
        </Loaded>
      </ScrollView>
      <Row>
        <Button grow look="secondary" label={t('common.close')} onPress={onClose} />
        {!query.data?.myOffer && <Button grow label={t('offers.send')} onPress={onSendOffer} />}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 12,
    right: 12,
    // Clears the tab bar's raised button.
    bottom: 24,
    maxHeight: '80%',
    padding: 8,
    borderRadius: radius.section,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
