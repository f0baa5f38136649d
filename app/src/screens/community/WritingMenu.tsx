import type { ReactElement } from 'react';

import { AuthorMenu } from './AuthorMenu';
import { type MenuProps, ReaderMenu } from './ReaderMenu';

/** The menu of a post or a comment. Open for as long as it is mounted. */
export function WritingMenu(props: MenuProps): ReactElement {
  return props.writing.isMine ? <AuthorMenu {...props} /> : <ReaderMenu {...props} />;
}
