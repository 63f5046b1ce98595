import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CostLines from '../../components/CostLines';
import ModalSheet from '../../components/ModalSheet';
import Notice from '../../components/Notice';
import RouteSummary from '../../components/RouteSummary';
import Text from '../../components/Text';
import { spacing } from '../../theme';
import { formatExtraHalfHour } from './formatExtraHalfHour';
import InsetCard from './InsetCard';

/**
 * Everything that the customer ordered, and the lines of its price.
 * @param {{ order: import('../../api/schema').Order, isVisible: boolean, onClose: () => void }} props
 */
export default function DetailsSheet({ order, isVisible, onClose }) {
  const { t } = useTranslation();
  const cargoText = order.cargoItems
    .map(({ name, count }) => `${name}\u00a0×\u00a0${count}`)
    .join(', ');
  const costTitle = order.accruedCost
    ? t('activeOrder.details.accruedCost')
    : t('activeOrder.details.estimatedCost');

  return (
    <ModalSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('common.orderNumber', { number: order.orderNumber })}
    >
      <InsetCard>
        <RouteSummary order={order} isDetailed />
      </InsetCard>
      {cargoText !== '' && (
        <Section title={t('activeOrder.details.cargo')}>
          <Text>{cargoText}</Text>
        </Section>
      )}
      {order.comment !== '' && (
        <Section title={t('activeOrder.details.comment')}>
          <Text>{order.comment}</Text>
        </Section>
      )}
      <Section title={costTitle}>
        <CostLines
          cost={order.accruedCost ?? order.estimatedCost}
          tariff={order.tariff}
          moverCount={order.moverCount}
          discountPercent={order.discountPercent}
        />
      </Section>
      <Notice
        icon="wallet-outline"
        message={`${formatExtraHalfHour(order)} ${t('activeOrder.details.payment')}`}
      />
    </ModalSheet>
  );
}

function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text variant="caption" weight="semibold" color="textSecondary" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.xs },
});
