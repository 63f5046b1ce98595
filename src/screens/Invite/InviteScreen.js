import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { referralsQuery } from '../../api/customers';
import Button from '../../components/Button';
import OfflineBanner from '../../components/OfflineBanner';
import PullToRefresh from '../../components/PullToRefresh';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Skeleton from '../../components/Skeleton';
import { showErrorToast } from '../../components/ToastHost';
import { createInviteLink } from '../../domain/inviteLink';
import { sortCredits } from '../../domain/referralCredits';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useServices } from '../../hooks/useServices';
import { radii, sizes, spacing } from '../../theme';
import CreditRow from './CreditRow';
import InviteSteps from './InviteSteps';
import OfferCard from './OfferCard';
import ReferralCounts from './ReferralCounts';

/** The customer's referral code, and the credits that it has earned. */
export default function InviteScreen() {
  const { t } = useTranslation();
  const referrals = useQuery(referralsQuery);
  const credits = sortCredits(referrals.data?.credits ?? []);
  useRefetchOnFocus(referrals);

  return (
    <Screen title={t('invite.title')}>
      {referrals.data ? (
        <FlatList
          data={credits}
          renderItem={({ item: credit, index }) => (
            <CreditRow
              credit={credit}
              isFirst={index === 0}
              isLast={index === credits.length - 1}
            />
          )}
          ListHeaderComponent={<InviteHeader referrals={referrals.data} />}
          ListEmptyComponent={InviteSteps}
          refreshControl={<PullToRefresh queries={[referrals]} />}
          contentContainerStyle={styles.content}
        />
      ) : (
        <QueryFallback query={referrals} skeleton={<InviteSkeleton />} />
      )}
    </Screen>
  );
}

function InviteHeader({ referrals }) {
  const { t } = useTranslation();
  const { shareService } = useServices();
  const code = referrals.referralCode;

  function shareCode() {
    const message = t('invite.shareMessage', { code, link: createInviteLink(code) });
    shareService.shareText(message).catch(showErrorToast);
  }

  return (
    <View style={styles.header}>
      <OfflineBanner />
      <OfferCard referralCode={code} />
      <Button icon="share-outline" title={t('invite.share')} onPress={shareCode} />
      <ReferralCounts referrals={referrals} />
    </View>
  );
}

function InviteSkeleton() {
  return (
    <ScrollContent scrollEnabled={false}>
      <Skeleton height={230} radius={radii.card} />
      <Skeleton height={sizes.control} radius={radii.control} />
      <Skeleton height={84} radius={radii.card} />
      <Skeleton height={190} radius={radii.card} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
