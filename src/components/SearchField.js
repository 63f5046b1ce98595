import { useTranslation } from 'react-i18next';

import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

/**
 * A TextField whose label is its placeholder, with a button that clears it.
 * @param {import('react').ComponentProps<typeof TextField>} props
 */
export default function SearchField(props) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      size={20}
      color="textSecondary"
      label={t('common.clear')}
      onPress={() => props.onChangeText('')}
    />
  );

  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={20} color="textSecondary" />}
      trailing={props.value ? clearButton : null}
      {...props}
    />
  );
}
