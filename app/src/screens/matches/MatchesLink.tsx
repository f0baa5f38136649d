import { isApartment, type OwnRequest } from '@naranhi/domain/requests/request';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../components/ui/Card';
import { Icon, IconDisc } from '../../components/ui/Icon';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useMatchCount } from '../../hooks/useMatches';
import { useWords } from '../../i18n/words';

export function MatchesLink({ request }: { request: OwnRequest }): ReactElement | null {
  const { t } = useWords();
  const navigation = useNavigation();
  const { data: count } = useMatchCount(request.id);
  if (!isApartment(request)) return null;

  return (
    <Card onPress={() => navigation.navigate('Matches', { requestId: request.id })}>
      <Row gap={12}>
        <IconDisc name="home-switch-outline" tone={count ? 'success' : 'soft'} />
        <Stack grow gap={0}>
          <Text step="strong">{t(`matches.${request.category}.title`)}</Text>
          {count !== undefined && (
            <Text step="caption">{t(`matches.${request.category}.count`, { count })}</Text>
          )}
        </Stack>
        <Icon name="chevron-right" color="quiet" />
      </Row>
    </Card>
  );
}
