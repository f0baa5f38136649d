import type { QueueItem } from '@naranhi/domain/moderation/report';
import { tallyReasons } from '@naranhi/domain/moderation/rules';

import type { QueueRecord } from './moderationQueue.repository';

export function itemView({ id, content, author, reasons, createdAt }: QueueRecord): QueueItem {
  const reportCount = reasons.length;
  return { id, content, author, reportCount, reasons: tallyReasons(reasons), createdAt };
}
