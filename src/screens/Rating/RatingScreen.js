import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';

import { cacheOrder, createOrderQuery } from '../../api/orderQueries';
import { rateOrder } from '../../api/orders';
import Avatar from '../../components/Avatar';
import EditFormScreen from '../../components/EditFormScreen';
import FormTextField from '../../components/FormTextField';
import LiveText from '../../components/LiveText';
import StarRating from '../../components/StarRating';
import Text from '../../components/Text';
import { showToast } from '../../components/ToastHost';
import { useConfig } from '../../hooks/useReferenceData';
import { radii, spacing, useStyles } from '../../theme';

/**
 * Rates a completed order, starting from the star that was pressed in Order details.
 * @param {{ route: { params: { orderId: string, starCount: number } } }} props
 */
export default function RatingScreen({ route }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { maxCommentLength } = useConfig();
  const order = useQuery(createOrderQuery(route.params.orderId)).data;
  const tooLongMessage = t('common.tooLong', { max: maxCommentLength });
  const schema = z.object({
    starCount: z.number(),
    comment: z.string().check(z.trim(), z.maxLength(maxCommentLength, tooLongMessage)),
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { starCount: route.params.starCount, comment: order.rating?.comment ?? '' },
  });
  const { field: starCountField } = useController({ control, name: 'starCount' });

  async function saveRating(rating) {
    cacheOrder(await rateOrder(order.id, rating));
    showToast({ message: t('rating.saved') });
  }

  return (
    <EditFormScreen
      title={t('rating.title')}
      submitTitle={t('rating.submit')}
      handleSubmit={handleSubmit}
      hasChanges={Boolean(formState.dirtyFields.comment)}
      onSave={saveRating}
    >
      <View style={styles.summary}>
        <View style={styles.avatars}>
          {order.crew.map((member) => (
            <View key={member.id} style={styles.avatarRing}>
              <Avatar name={member.displayName} size={52} />
            </View>
          ))}
        </View>
        <Text variant="callout" color="textSecondary" align="center">
          {order.crew.map((member) => member.displayName).join(', ')}
        </Text>
        <LiveText variant="title" align="center" style={styles.meaning}>
          {t(`rating.meaning.${starCountField.value}`)}
        </LiveText>
        <StarRating value={starCountField.value} onChange={starCountField.onChange} size={40} />
      </View>
      <FormTextField
        control={control}
        name="comment"
        label={t('rating.commentLabel')}
        placeholder={t('rating.commentPlaceholder')}
        multiline
      />
    </EditFormScreen>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    summary: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
    avatars: { flexDirection: 'row' },
    avatarRing: {
      marginHorizontal: -6,
      padding: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    meaning: { marginTop: spacing.md },
  });
