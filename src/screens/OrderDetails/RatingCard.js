import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import StarRating from '../../components/StarRating';
import Text from '../../components/Text';
import { spacing } from '../../theme';

/**
 * The rating of a completed order. A star opens the form that gives or changes it.
 * @param {{ order: import('../../api/schema').Order }} props
 */
export default function RatingCard({ order: { id: orderId, rating } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <Text variant="headline" align="center" role="heading">
        {t(rating ? 'rating.yourRating' : 'rating.question')}
      </Text>
      <StarRating
        value={rating?.starCount ?? 0}
        onChange={(starCount) => navigation.navigate('Rating', { orderId, starCount })}
      />
      {Boolean(rating?.comment) && (
        <Text variant="callout" color="textSecondary" align="center" style={styles.comment}>
          {rating.comment}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.sm },
  comment: { marginBottom: spacing.sm },
});
