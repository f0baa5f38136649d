import type { Post, PostInput, PostKind, Topic } from '@naranhi/domain/community/post';

import { orAbsent } from '../../utils/typed';

/** What the composer's fields hold. */
export interface PostValues extends Pick<PostInput, 'title' | 'body' | 'photoUrls'> {
  topic: Topic | null;
  kind: PostKind | null;
  /** One for each topic, so that changing the topic never leaves the wrong deal chosen. */
  dealIds: Record<Topic, string | null>;
}

export const BLANK_POST: PostValues = {
  topic: null,
  kind: null,
  title: '',
  body: '',
  photoUrls: [],
  dealIds: { apartment: null, phone: null },
};

export function valuesOf({ topic, kind, title, body, photoUrls, dealId }: Post): PostValues {
  const dealIds = { ...BLANK_POST.dealIds, [topic]: dealId };
  return { topic, kind, title, body, photoUrls, dealIds };
}

export function inputOf({ topic, kind, dealIds, ...written }: PostValues): Partial<PostInput> {
  return {
    ...written,
    topic: orAbsent(topic),
    kind: orAbsent(kind),
    dealId: topic && kind === 'review' ? dealIds[topic] : null,
  };
}
