import { useTranslation } from 'react-i18next';

import CostLines from '../../components/CostLines';
import ModalSheet from '../../components/ModalSheet';
import Notice from '../../components/Notice';
import { formatHours, formatRub } from '../../i18n/format';

/**
 * The lines of the estimate, the hours that it includes and the price of more time.
 * @param {{
 *   isVisible: boolean,
 *   quote: import('./useQuote').Quote,
 *   tariff: import('../../api/schema').Tariff,
 *   onClose: () => void,
 * }} props
 */
export default function BreakdownSheet({ isVisible, quote, tariff, onClose }) {
  const { t } = useTranslation();
  const { cost, moverCount, extraHalfHourRub } = quote.estimate;
  const { route, discountPercent } = quote.estimateList;

  return (
    <ModalSheet isVisible={isVisible} title={t('breakdown.title')} onClose={onClose}>
      <CostLines
        cost={cost}
        tariff={tariff}
        moverCount={moverCount}
        discountPercent={discountPercent}
      />
      <Notice
        icon="time-outline"
        message={t('breakdown.includedHours', {
          hours: formatHours(cost.billableHours),
          amount: formatRub(extraHalfHourRub),
          context: discountPercent > 0 ? 'discounted' : undefined,
        })}
      />
      <Notice icon="wallet-outline" message={t('breakdown.payment')} />
      {route.isApproximate && <Notice tone="warning" message={t('breakdown.approximate')} />}
    </ModalSheet>
  );
}
