import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { useWords } from '../../i18n/words';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Notice } from './Notice';
import { Stack } from './Stack';

interface Props {
  icon: IconName;
  message: string;
}

/** The system does not ask again for a permission that was denied, so this leads to Settings. */
export function PermissionDenied({ icon, message }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Stack gap={8}>
      <Notice icon={icon}>{message}</Notice>
      <Button
        look="outlined"
        size="small"
        label={t('common.openSettings')}
        onPress={() => Linking.openSettings()}
      />
    </Stack>
  );
}
