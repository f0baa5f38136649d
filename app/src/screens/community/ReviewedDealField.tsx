import { seoulDay } from '@naranhi/domain/common/time';
import type { Topic } from '@naranhi/domain/community/post';
import { canBeReviewed } from '@naranhi/domain/community/rules';
import type { ReactElement } from 'react';

import type { PostValues } from '../../components/community/postValues';
import { PickerField } from '../../components/form/PickerField';
import { Button } from '../../components/ui/Button';
import { useMyDeals } from '../../hooks/useDeals';
import type { EntryForm } from '../../hooks/useEntryForm';
import { useWords } from '../../i18n/words';
import { describeRequest } from '../../utils/describeRequest';
import { dotted } from '../../utils/dotted';

interface Props {
  form: EntryForm<PostValues>;
  topic: Topic;
}

/** Lets a review name one of its author's completed deals, if they have any on its topic. */
export function ReviewedDealField({ form, topic }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const deals = useMyDeals();
  const choices = (deals.data ?? [])
    .filter((deal) => canBeReviewed(deal, topic))
    .map(({ id, request, createdAt }) => ({
      value: id,
      label: dotted(describeRequest(request, words).title, words.day(seoulDay(createdAt))),
    }));

  return (
    <>
      {choices.length > 0 && (
        <PickerField
          isOptional
          form={form}
          name={`dealIds.${topic}`}
          label={t('community.write.deal')}
          help={t('community.write.dealHelp')}
          placeholder={t('common.none')}
          choices={choices}
        />
      )}
      {deals.hasNextPage && (
        <Button
          look="secondary"
          size="small"
          label={t('community.write.olderDeals')}
          onPress={() => deals.fetchNextPage({ throwOnError: true })}
        />
      )}
    </>
  );
}
