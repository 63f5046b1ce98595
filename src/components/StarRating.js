import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { playSelectionHaptic } from './haptics';
import Icon from './Icon';
import Touchable from './Touchable';

const STAR_COUNTS = [1, 2, 3, 4, 5];

/**
 * Five stars, of which `value` are filled.
 * @param {{ value: number, onChange: (starCount: number) => void, size?: number }} props
 */
export default function StarRating({ value, onChange, size = 32 }) {
  const { t } = useTranslation();

  function selectStarCount(starCount) {
    playSelectionHaptic();
    onChange(starCount);
  }

  return (
    <View role="radiogroup" aria-label={t('rating.title')} style={styles.stars}>
      {STAR_COUNTS.map((starCount) => (
        <Touchable
          key={starCount}
          role="radio"
          aria-label={t('rating.stars', { count: starCount })}
          aria-checked={starCount === value}
          onPress={() => selectStarCount(starCount)}
          style={styles.star}
        >
          <Icon
            name={starCount <= value ? 'star' : 'star-outline'}
            size={size}
            color={starCount <= value ? 'star' : 'textSecondary'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: { padding: spacing.sm },
});
