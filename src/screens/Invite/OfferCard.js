import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playSuccessHaptic } from '../../components/haptics';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { showToast } from '../../components/ToastHost';
import Touchable from '../../components/Touchable';
import { useConfig } from '../../hooks/useReferenceData';
import { formatRub } from '../../i18n/format';
import { radii, sizes, spacing, useStyles } from '../../theme';

/**
 * The terms of the referral discount, and the customer's code, which a press copies.
 * @param {{ referralCode: string }} props
 */
export default function OfferCard({ referralCode }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { referralPercent, maxDiscountRub } = useConfig();

  async function copyCode() {
    await setStringAsync(referralCode);
    playSuccessHaptic();
    showToast({ message: t('invite.codeCopied') });
  }

  return (
    <View style={styles.card}>
      <View style={styles.gift}>
        <Icon name="gift" size={30} color="onSolid" />
      </View>
      <Text variant="title" color="onSolid" role="heading" maxFontSizeMultiplier={1.2}>
        {t('invite.offer', { percent: referralPercent })}
      </Text>
      <Text variant="callout" color="onSolidMuted">
        {t('invite.terms', { amount: formatRub(maxDiscountRub) })}
      </Text>
      <Touchable
        aria-label={t('invite.copyCode', { code: referralCode })}
        onPress={copyCode}
        style={styles.codeButton}
      >
        <Text variant="heading" color="onSolid" style={styles.code}>
          {referralCode}
        </Text>
        <Icon name="copy-outline" color="onSolid" />
      </Touchable>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      gap: spacing.sm,
      padding: 20,
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.brandSolid,
    },
    gift: {
      position: 'absolute',
      top: -34,
      right: -20,
      width: 92,
      height: 92,
      paddingTop: 45,
      paddingLeft: 27,
      borderRadius: radii.pill,
      backgroundColor: colors.pickup,
    },
    codeButton: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.control,
      marginTop: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.onSolidMuted,
      borderRadius: radii.control,
      backgroundColor: colors.solidHighlight,
    },
    code: { flex: 1, letterSpacing: 4 },
  });
