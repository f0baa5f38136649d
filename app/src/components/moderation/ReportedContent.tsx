import type { Content } from '@naranhi/domain/moderation/report';
import type { PricedTerms } from '@naranhi/domain/offers/offer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords, type Words } from '../../i18n/words';
import { radius } from '../../theme/shape';
import { describePrice } from '../../utils/describeRequest';
import { dotted } from '../../utils/dotted';
import { Photo } from '../photos/Photo';
import { RequestHeadline } from '../requests/RequestHeadline';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  content: Content;
  onOpenPost(postId: string): void;
}

export function ReportedContent({ content, onOpenPost }: Props): ReactElement {
  if ('request' in content) return <OnMarket {...content} />;

  const isPost = content.targetType === 'post';
  return (
    <Touchable onPress={() => onOpenPost(content.postId)} style={styles.writing}>
      <Row>
        <Text grow step={isPost ? 'cardTitle' : 'caption'} numberOfLines={2}>
          {content.title}
        </Text>
        <Icon name="chevron-right" color="quiet" />
      </Row>
      <Text numberOfLines={isPost ? 4 : undefined}>{content.body}</Text>
      {content.photoUrls.length > 0 && (
        <Row wrap gap={6}>
          {content.photoUrls.map((url) => (
            <Photo key={url} url={url} size="thumbnail" style={styles.photo} />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

/** An offer or a request, with everything that its author typed. */
function OnMarket({ request, offer }: Extract<Content, { isLive: boolean }>): ReactElement {
  const words = useWords();
  const typed = offer
    ? [offer.proposedFlat?.complexName, offer.planName, offer.message, offer.consultNotes]
    : [request.notes];
  const text = typed.filter(Boolean).join('\n');
  return (
    <Stack>
      <RequestHeadline
        request={request}
        price={offer ? describeAmounts(offer, words) : undefined}
      />
      {text !== '' && <Text selectable>{text}</Text>}
    </Stack>
  );
}

/** A bait price shows only beside what the contract comes to. */
function describeAmounts(offer: PricedTerms, words: Words): string {
  const { totalCostKrw } = offer;
  return dotted(
    describePrice(offer, words),
    totalCostKrw !== undefined && words.t('offers.inTotal', { amount: words.won(totalCostKrw) }),
  );
}

const styles = StyleSheet.create({
  writing: { gap: 6 },
  photo: { width: 52, height: 52, borderRadius: radius.tile },
});
