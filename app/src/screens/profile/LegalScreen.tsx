import type { ReactElement } from 'react';

import { MapCredits } from '../../components/places/MapCredits';
import { Body } from '../../components/ui/Body';
import { PushedHeader } from '../../components/ui/Headers';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { page } = route.params;
  const { t } = useWords();
  return (
    <Screen header={<PushedHeader title={t(`legal.titles.${page}`)} />}>
      <Body gap={24}>{page === 'credits' ? <MapCredits /> : <Clauses page={page} />}</Body>
    </Screen>
  );
}

function Clauses({ page }: { page: 'terms' | 'privacy' }): ReactElement[] {
  const { t } = useWords();
  const clauses = Object.values(t(`legal.${page}`, { returnObjects: true }));
  return clauses.map(({ title, body }, index) => (
    <Stack key={title} gap={6}>
      <Text role="heading" step="cardTitle">
        {index + 1}. {title}
      </Text>
      <Text selectable color="secondary">
        {body}
      </Text>
    </Stack>
  ));
}
