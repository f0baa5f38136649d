import { Refusal } from '@naranhi/domain/api/refusal';
import {
  MAX_POST_LENGTH,
  MAX_TITLE_LENGTH,
  POST_KINDS,
  type PostInput,
  postInput,
  TOPICS,
} from '@naranhi/domain/community/post';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { PhotosSection } from '../../components/community/PhotosSection';
import { inputOf, type PostValues } from '../../components/community/postValues';
import { ChipsField } from '../../components/form/ChoiceFields';
import { DraftBar } from '../../components/form/DraftBar';
import { Form, FormSection } from '../../components/form/Form';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useEntryForm } from '../../hooks/useEntryForm';
import { usePostPhotos } from '../../hooks/usePostPhotos';
import { useWords } from '../../i18n/words';
import { ReviewedDealField } from './ReviewedDealField';

interface Props {
  initial: PostValues;
  draftKey: string;
  submitLabel: string;
  send(input: PostInput, idempotencyKey: string): Promise<void>;
}

export function PostForm({ submitLabel, ...options }: Props): ReactElement {
  const { t } = useWords();
  const form = useEntryForm({ ...options, schema: postInput, toInput: inputOf });
  const [topic, kind] = useWatch({ control: form.control, name: ['topic', 'kind'] });
  const photos = usePostPhotos(options.draftKey, (url) =>
    form.setValue('photoUrls', [...form.getValues('photoUrls'), url]),
  );
  const blockedBy = photos.pending.length > 0 ? new Refusal('photos_unfinished') : null;

  function discard(): void {
    photos.pending.forEach(photos.remove);
    form.discardDraft();
  }

  return (
    <Form
      form={form}
      footer={<SubmitButton form={form} label={submitLabel} blockedBy={blockedBy} />}
    >
      {form.isRestored && <DraftBar onDiscard={discard} />}
      <FormSection title={t('community.write.section')}>
        <ChipsField
          form={form}
          name="topic"
          label={t('community.topic')}
          choices={TOPICS.map((value) => ({ value, label: t(`community.topics.${value}`) }))}
        />
        <ChipsField
          form={form}
          name="kind"
          label={t('community.kind')}
          choices={POST_KINDS.map((value) => ({ value, label: t(`community.kinds.${value}`) }))}
        />
        {topic && kind === 'review' && <ReviewedDealField key={topic} form={form} topic={topic} />}
        <TextField
          form={form}
          name="title"
          label={t('community.write.title')}
          countsTo={MAX_TITLE_LENGTH}
        />
        <TextField
          multiline
          form={form}
          name="body"
          label={t('community.write.body')}
          placeholder={t('community.write.bodyHint')}
          countsTo={MAX_POST_LENGTH}
          style={styles.body}
        />
      </FormSection>
      <PhotosSection form={form} photos={photos} />
    </Form>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 160 },
});
