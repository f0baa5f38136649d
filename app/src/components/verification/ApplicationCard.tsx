import type { Application } from '@naranhi/domain/verification/verification';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useWords } from '../../i18n/words';
import { radius } from '../../theme/shape';
import { describeRole } from '../../utils/describeRole';
import { dotted } from '../../utils/dotted';
import { DecisionButtons } from '../console/DecisionButtons';
import { Photo } from '../photos/Photo';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  application: Application;
  onApprove(): void;
  onReject(): void;
}

export function ApplicationCard({ application, onApprove, onReject }: Props): ReactElement {
  const { businessName, registrationNumber, applicant, licenceImageUrl } = application;
  const words = useWords();
  const { t } = words;
  const now = useNow();
  const [isViewing, setIsViewing] = useState(false);

  return (
    <Card>
      <Row gap={12} align="flex-start">
        <Touchable
          aria-label={`${t('verification.viewLicence')}: ${businessName}`}
          onPress={() => setIsViewing(true)}
        >
          <Photo isConfidential url={licenceImageUrl} size="thumbnail" style={styles.licence} />
        </Touchable>
        <Stack grow gap={2}>
          <Text step="cardTitle">{businessName}</Text>
          <Text selectable step="strong" color="accentText">
            {registrationNumber}
          </Text>
          <Text step="small">{dotted(applicant.displayName, describeRole(words, applicant))}</Text>
          <Text step="caption">{words.ago(application.createdAt, now)}</Text>
        </Stack>
      </Row>
      <DecisionButtons
        subject={businessName}
        refuseLabel={t('verification.reject')}
        acceptLabel={t('verification.approve')}
        onRefuse={onReject}
        onAccept={onApprove}
      />
      {isViewing && (
        <PhotoViewer
          isConfidential
          urls={[licenceImageUrl]}
          title={`${businessName}\n${registrationNumber}`}
          onClose={() => setIsViewing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  licence: { width: 88, height: 88, borderRadius: radius.tile },
});
