import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import FormScreen from '../../components/FormScreen';
import TextField from '../../components/TextField';
import { useOrderForm } from '../../hooks/useOrderForm';
import { useConfig } from '../../hooks/useReferenceData';
import { updateDraft } from '../../stores/draftStore';
import { spacing } from '../../theme';

/**
 * The order's comment. Every keystroke is saved, and text over the limit is kept for shortening.
 * @param {import('@react-navigation/native-stack').NativeStackScreenProps} props
 */
export default function CommentScreen({ navigation }) {
  const { t } = useTranslation();
  const { maxCommentLength } = useConfig();
  const { draft, errors } = useOrderForm();

  return (
    <FormScreen
      title={t('home.comment')}
      onBack={navigation.goBack}
      footer={
        <Button
          title={t('common.done')}
          disabled={Boolean(errors.comment)}
          onPress={navigation.goBack}
        />
      }
    >
      <TextField
        multiline
        autoFocus
        label={t('comment.label')}
        placeholder={t('comment.placeholder')}
        value={draft.comment}
        onChangeText={(comment) => updateDraft({ comment })}
        error={errors.comment?.message}
        hint={t('comment.counter', {
          length: Array.from(draft.comment).length,
          max: maxCommentLength,
        })}
        style={styles.field}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: spacing.sm },
});
