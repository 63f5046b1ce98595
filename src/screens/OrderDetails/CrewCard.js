import { useTranslation } from 'react-i18next';

import Avatar from '../../components/Avatar';
import IconCircle from '../../components/IconCircle';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';

/** @param {{ crew: import('../../api/schema').CrewMember[] }} props The driver comes first. */
export default function CrewCard({ crew: [driver, ...movers] }) {
  const { t } = useTranslation();
  const plateText = driver.vehiclePlate?.replaceAll(' ', '\u00a0');

  return (
    <ListCard>
      <ListRow
        accessible
        leading={<Avatar name={driver.displayName} />}
        title={t('orderDetails.driver', { name: driver.displayName })}
        subtitle={[driver.vehicleModel, plateText].filter(Boolean).join(' · ')}
      />
      {movers.length > 0 && (
        <ListRow
          accessible
          leading={<IconCircle name="people-outline" />}
          title={movers.map((mover) => mover.displayName).join(', ')}
          subtitle={t('movers', { count: movers.length })}
        />
      )}
    </ListCard>
  );
}
