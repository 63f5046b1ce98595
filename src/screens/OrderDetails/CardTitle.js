import { StyleSheet, View } from 'react-native';

import Text from '../../components/Text';

/**
 * The heading of a card, over those of its `captions` that are not null.
 * @param {{ title: string, captions: (string | null)[] }} props
 */
export default function CardTitle({ title, captions }) {
  return (
    <View style={styles.texts}>
      <Text variant="headline" role="heading">
        {title}
      </Text>
      {captions.filter(Boolean).map((caption) => (
        <Text key={caption} variant="caption" color="textSecondary">
          {caption}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flexShrink: 1 },
});
