import type { Deal } from '@naranhi/domain/deals/deal';
import { refusalToCancel, refusalToComplete } from '@naranhi/domain/deals/lifeCycle';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ReasonSheet } from '../../components/form/ReasonSheet';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { IconButton } from '../../components/ui/IconButton';
import { MenuRow } from '../../components/ui/MenuRow';
import { Sheet } from '../../components/ui/Sheet';
import { Stack } from '../../components/ui/Stack';
import { useCancelDeal, useCompleteDeal } from '../../hooks/useDeals';
import { useWords } from '../../i18n/words';

export function DealMenu({ deal }: { deal: Deal }): ReactElement {
  const { t, explain } = useWords();
  const navigation = useNavigation();
  const completeDeal = useCompleteDeal();
  const cancelDeal = useCancelDeal();
  const [open, setOpen] = useState<'menu' | 'complete' | 'cancel' | null>(null);
  const close = (): void => setOpen(null);
  const cannotComplete = refusalToComplete(deal, deal.mySide);
  const cannotCancel = refusalToCancel(deal);

  function viewOffer(): void {
    close();
    navigation.navigate('OfferDetail', { id: deal.offerId });
  }

  return (
    <>
      <IconButton icon="dots-vertical" label={t('common.more')} onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <Sheet title={t('deals.menu')} onClose={close}>
          <Stack gap={0}>
            <MenuRow
              icon="file-document-outline"
              label={t('deals.viewOffer')}
              onPress={viewOffer}
            />
            {deal.status === 'active' && deal.mySide === 'owner' && (
              <MenuRow
                icon="check-circle-outline"
                label={t('deals.complete')}
                detail={cannotComplete ? explain(cannotComplete) : undefined}
                disabled={cannotComplete !== null}
                onPress={() => setOpen('complete')}
              />
            )}
            {deal.status === 'active' && (
              <MenuRow
                isDestructive
                icon="cancel"
                label={t('deals.cancel')}
                detail={cannotCancel ? explain(cannotCancel) : undefined}
                disabled={cannotCancel !== null}
                onPress={() => setOpen('cancel')}
              />
            )}
          </Stack>
        </Sheet>
      )}
      {open === 'complete' && (
        <ConfirmDialog
          icon="handshake-outline"
          title={t('deals.completeTitle')}
          detail={t('deals.completeDetail')}
          confirmLabel={t('deals.completeConfirm')}
          onConfirm={() => completeDeal(deal.id)}
          onClose={close}
        />
      )}
      {open === 'cancel' && (
        <ReasonSheet
          isDestructive
          title={t('deals.cancelTitle')}
          detail={t('deals.cancelDetail')}
          confirmLabel={t('deals.cancel')}
          draftKey={`cancelDeal.${deal.id}`}
          onConfirm={(reason) => cancelDeal(deal.id, reason)}
          onClose={close}
        />
      )}
    </>
  );
}
