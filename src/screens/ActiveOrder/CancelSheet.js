import { useTranslation } from 'react-i18next';

import ModalSheet from '../../components/ModalSheet';
import Notice from '../../components/Notice';
import CancelForm from './CancelForm';
import SupportButton from './SupportButton';

/**
 * Asks to confirm a cancellation. If the crew arrives meanwhile, it offers support instead.
 * @param {{ order: import('../../api/schema').Order, isVisible: boolean, onClose: () => void }} props
 */
export default function CancelSheet({ order, isVisible, onClose }) {
  const { t } = useTranslation();
  return (
    <ModalSheet isVisible={isVisible} onClose={onClose} title={t('activeOrder.cancel.title')}>
      {order.canCancel ? (
        <CancelForm order={order} onKeep={onClose} />
      ) : (
        <>
          <Notice tone="warning" message={t('errors.order_not_cancellable')} />
          <SupportButton cityId={order.cityId} />
        </>
      )}
    </ModalSheet>
  );
}
