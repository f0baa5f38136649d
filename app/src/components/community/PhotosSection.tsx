import { MAX_PHOTOS } from '@naranhi/domain/community/post';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { EntryForm } from '../../hooks/useEntryForm';
import type { PostPhotos } from '../../hooks/usePostPhotos';
import { useWords } from '../../i18n/words';
import { Field } from '../form/Field';
import { FormSection } from '../form/Form';
import { DropZone } from '../photos/DropZone';
import { Photo } from '../photos/Photo';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';
import { PhotoTile, PhotoUpload } from './PhotoTiles';
import type { PostValues } from './postValues';

interface Props {
  form: EntryForm<PostValues>;
  photos: PostPhotos;
}

export function PhotosSection({ form, photos }: Props): ReactElement {
  const { t, explain } = useWords();
  const { field } = useController({ control: form.control, name: 'photoUrls' });
  const urls = field.value;
  const count = urls.length + photos.pending.length;
  const failed = photos.pending.find((photo) => photo.failure);

  const uploaded = urls.map((url, index) => (
    <PhotoTile
      key={url}
      number={index + 1}
      onRemove={() => field.onChange(urls.filter((other) => other !== url))}
    >
      <Photo url={url} size="thumbnail" style={StyleSheet.absoluteFill} />
    </PhotoTile>
  ));
  const pending = photos.pending.map((photo, index) => {
    const number = urls.length + index + 1;
    return (
      <PhotoTile key={photo.key} number={number} onRemove={() => photos.remove(photo)}>
        <PhotoUpload photo={photo} number={number} onRetry={() => photos.retry(photo)} />
      </PhotoTile>
    );
  });

  return (
    <FormSection title={t('community.write.photos', { added: count, max: MAX_PHOTOS })}>
      {count > 0 && (
        <Field form={form} name="photoUrls">
          <Row wrap>
            {uploaded}
            {pending}
          </Row>
        </Field>
      )}
      {failed && <Notice isFailure>{explain(failed.failure)}</Notice>}
      {count < MAX_PHOTOS && (
        <DropZone
          icon="image-plus-outline"
          title={t('community.write.addPhotos')}
          hint={t('community.write.photosHint')}
          onPress={() => photos.pick(MAX_PHOTOS - count)}
        />
      )}
    </FormSection>
  );
}
