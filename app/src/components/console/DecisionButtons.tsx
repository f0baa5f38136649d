import type { ReactElement } from 'react';

import { Button } from '../ui/Button';
import { Divider, Row } from '../ui/Stack';

interface Props {
  /** Tells a screen reader which card the buttons belong to. */
  subject: string;
  refuseLabel: string;
  acceptLabel: string;
  onRefuse(): unknown;
  onAccept(): unknown;
}

/** The footer of a card in a queue. */
export function DecisionButtons(props: Props): ReactElement {
  const { subject, refuseLabel, acceptLabel } = props;
  return (
    <>
      <Divider />
      <Row>
        <Button
          grow
          needsNetwork
          look="destructive"
          size="small"
          label={refuseLabel}
          spokenLabel={`${refuseLabel}: ${subject}`}
          onPress={props.onRefuse}
        />
        <Button
          grow
          needsNetwork
          size="small"
          label={acceptLabel}
          spokenLabel={`${acceptLabel}: ${subject}`}
          onPress={props.onAccept}
        />
      </Row>
    </>
  );
}
