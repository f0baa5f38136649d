import type { RequestTerms } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { requestFacts } from '../../utils/requestFacts';
import { FactRow, NoteBox } from '../ui/Facts';
import { Stack } from '../ui/Stack';

/** Every term of a request, and then its notes. It has no frame, so put it in a `Card`. */
export function RequestFacts({ request }: { request: RequestTerms }): ReactElement {
  return (
    <Stack gap={10}>
      {requestFacts(request, useWords()).map(
        ([label, value]) => value && <FactRow key={label} label={label} value={value} />,
      )}
      {request.notes !== '' && <NoteBox text={request.notes} />}
    </Stack>
  );
}
