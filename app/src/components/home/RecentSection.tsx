import { Fragment, type ReactElement } from 'react';

import { SectionHead } from '../ui/Headers';
import { Stack } from '../ui/Stack';

const SHOWN = 3;

interface Props<Item> {
  title: string;
  items: Item[];
  renderItem(item: Item): ReactElement;
  onSeeAll(): void;
}

/** The first few of a list that has a screen of its own. An empty list takes no room. */
export function RecentSection<Item extends { id: string }>(
  props: Props<Item>,
): ReactElement | null {
  if (props.items.length === 0) return null;
  return (
    <Stack gap={4}>
      <SectionHead title={props.title} onSeeAll={props.onSeeAll} />
      <Stack>
        {props.items.slice(0, SHOWN).map((item) => (
          <Fragment key={item.id}>{props.renderItem(item)}</Fragment>
        ))}
      </Stack>
    </Stack>
  );
}
