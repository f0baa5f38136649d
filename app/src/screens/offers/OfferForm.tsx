import type { Actor } from '@naranhi/domain/accounts/account';
import { isProfessional, type MarketRole } from '@naranhi/domain/accounts/roles';
import { refusalToOffer } from '@naranhi/domain/offers/eligibility';
import { offerInput, type OfferTerms } from '@naranhi/domain/offers/offer';
import { likelySlip } from '@naranhi/domain/offers/slips';
import { refusalOfTerms } from '@naranhi/domain/offers/terms';
import type { ListedRequest } from '@naranhi/domain/requests/request';
import type { Settings } from '@naranhi/domain/settings/settings';
import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DraftBar } from '../../components/form/DraftBar';
import { Form } from '../../components/form/Form';
import { SubmitButton } from '../../components/form/SubmitButton';
import { FiguresPreview } from '../../components/offers/FiguresPreview';
import { OfferSections } from '../../components/offers/OfferSections';
import { inputOf, valuesOf } from '../../components/offers/offerValues';
import { RequestBar } from '../../components/offers/RequestBar';
import { Button } from '../../components/ui/Button';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useNow } from '../../hooks/useNow';
import { offerDraftKey, useSendOffer } from '../../hooks/useOffers';
import { useWords } from '../../i18n/words';
import { ApplyButton } from '../verification/ApplyButton';

interface Props {
  sender: Actor & { role: MarketRole };
  request: ListedRequest;
  settings: Settings;
  startingTerms?: OfferTerms;
}

export function OfferForm({ sender, request, settings, startingTerms }: Props): ReactElement {
  const { t } = useWords();
  const leave = useLeaveScreen();
  const now = useNow();
  const sendOffer = useSendOffer();
  const context = { role: sender.role, request, settings, now };
  const blockedBy = refusalToOffer(sender, request, now);
  const { myOffer } = request;

  const form = useEntryForm({
    initial: valuesOf(startingTerms ?? {}, request.version),
    draftKey: offerDraftKey(request.id),
    schema: offerInput,
    toInput: (values) => inputOf(values, context),
    check: (values) => refusalOfTerms(inputOf(values, context), context),
    async send(input, idempotencyKey) {
      const offer = await sendOffer(request.id, input, idempotencyKey);
      showOffer(offer.id);
    },
  });

  // Takes this form's place, and a replaced offer's too, so that Back leads to neither.
  function showOffer(id: string): void {
    leave(StackActions.popTo('OfferDetail', { id }));
  }

  const footer = (
    <>
      <SubmitButton
        form={form}
        icon="send-outline"
        label={t('offers.send')}
        blockedBy={blockedBy}
        slipIn={(values) => likelySlip(inputOf(values, context), request)}
      />
      {isProfessional(sender.role) && sender.verification !== 'approved' && <ApplyButton />}
      {myOffer && (
        <Button
          look="secondary"
          label={t('offers.viewMine')}
          onPress={() => showOffer(myOffer.id)}
        />
      )}
    </>
  );

  return (
    <Form form={form} footer={footer}>
      <RequestBar form={form} request={request} />
      {form.isRestored && <DraftBar onDiscard={form.discardDraft} />}
      <OfferSections form={form} context={context} />
      <FiguresPreview form={form} context={context} />
    </Form>
  );
}
