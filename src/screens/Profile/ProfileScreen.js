import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import ListCard from '../../components/ListCard';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import { showToast } from '../../components/ToastHost';
import { formatPhone } from '../../domain/phoneNumber';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useConfig, useCurrentCity } from '../../hooks/useReferenceData';
import { useServices } from '../../hooks/useServices';
import { useSessionStore } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import CityRow from './CityRow';
import DeleteAccountRow from './DeleteAccountRow';
import LanguageRow from './LanguageRow';
import SettingsRow from './SettingsRow';
import SignOutRow from './SignOutRow';

/**
 * The customer's profile, settings and account.
 * @param {{ navigation: object }} props
 */
export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { linkService } = useServices();
  const customer = useSessionStore((session) => session.customer);
  const { status: pushStatus, requestPermission } = usePushPermission();
  const openSettings = () => linkService.openSettings();

  return (
    <Screen title={t('tabs.Profile')}>
      <ScrollContent>
        <OfflineBanner message={t('offline.title')} />
        <Card accessible style={styles.identity}>
          <Avatar name={customer.name} size={72} />
          <Text variant="heading" align="center" style={styles.name}>
            {customer.name}
          </Text>
          <Text variant="callout" color="textSecondary">
            {formatPhone(customer.phoneE164)}
          </Text>
        </Card>
        <ListCard>
          <SettingsRow
            icon="person-outline"
            title={t('profile.name')}
            value={customer.name}
            onPress={() => navigation.navigate('EditName')}
          />
          <CityRow />
          <LanguageRow />
          <SettingsRow
            icon={pushStatus === 'denied' ? 'notifications-off-outline' : 'notifications-outline'}
            title={t('profile.notifications.title')}
            value={pushStatus && t(`profile.notifications.${pushStatus}`)}
            onPress={pushStatus === 'undetermined' ? () => requestPermission() : openSettings}
          />
        </ListCard>
        {pushStatus === 'denied' && (
          <Notice
            tone="warning"
            message={t('profile.notifications.deniedHint')}
            onPress={openSettings}
          />
        )}
        <ContactsCard />
        <ListCard>
          <SignOutRow />
          <DeleteAccountRow />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}

function ContactsCard() {
  const { t } = useTranslation();
  const { linkService } = useServices();
  const { workerAppIosUrl, workerAppAndroidUrl } = useConfig();
  const { supportPhone } = useCurrentCity();
  const callPhone = usePhoneCall();
  const workerAppUrl = Platform.OS === 'ios' ? workerAppIosUrl : workerAppAndroidUrl;

  function openWorkerApp() {
    linkService
      .openUrl(workerAppUrl)
      .catch(() => showToast({ tone: 'warning', message: t('profile.workerAppFailed') }));
  }

  return (
    <ListCard>
      <SettingsRow
        icon="headset-outline"
        title={t('common.callSupport')}
        onPress={() => callPhone(supportPhone)}
      />
      {workerAppUrl && (
        <SettingsRow
          icon="briefcase-outline"
          title={t('profile.workerApp')}
          trailingIcon="open-outline"
          onPress={openWorkerApp}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 0 },
  name: { alignSelf: 'stretch', marginTop: spacing.sm },
});
