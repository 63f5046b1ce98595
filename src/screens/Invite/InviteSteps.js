import { useTranslation } from 'react-i18next';

import IconCircle from '../../components/IconCircle';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';

const ICON_BY_STEP = {
  share: 'paper-plane-outline',
  signUp: 'person-add-outline',
  reward: 'ticket-outline',
};

/** How inviting works, for a customer with no invitees. */
export default function InviteSteps() {
  const { t } = useTranslation();
  return (
    <ListCard>
      {Object.entries(ICON_BY_STEP).map(([step, icon]) => (
        <ListRow
          key={step}
          accessible
          leading={<IconCircle name={icon} tone="success" />}
          title={t(`invite.steps.${step}.title`)}
          subtitle={t(`invite.steps.${step}.hint`)}
        />
      ))}
    </ListCard>
  );
}
