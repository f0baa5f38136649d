import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Says why a form has opened with typing in it, and offers a fresh start. */
export function DraftBar({ onDiscard }: { onDiscard(): void }): ReactElement {
  const { t } = useWords();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Row gap={10} style={styles.bar}>
      <Icon name="file-document-edit-outline" size={18} color="heading" />
      <Text grow step="small" color="heading">
        {t('common.draft.restored')}
      </Text>
      <Button
        look="plain"
        size="small"
        label={t('common.draft.discard')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          isDestructive
          worksOffline
          icon="delete-outline"
          title={t('common.draft.title')}
          detail={t('common.draft.detail')}
          confirmLabel={t('common.draft.confirm')}
          onConfirm={onDiscard}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: 12, borderRadius: radius.card, backgroundColor: colors.info },
});
