import type { Block } from '@naranhi/domain/community/api';

import { MINE } from '../api/cache';
import { blockAuthorOf, fetchBlocks, unblock } from '../services/community.service';
import { type Pages, usePages } from './usePages';
import { useFeedChange } from './usePosts';

export function useBlocks(): Pages<Block> {
  return usePages([MINE, 'blocks'], fetchBlocks);
}

export function useBlockAuthor(): typeof blockAuthorOf {
  return useFeedChange(blockAuthorOf);
}

export function useUnblock(): typeof unblock {
  return useFeedChange(unblock);
}
