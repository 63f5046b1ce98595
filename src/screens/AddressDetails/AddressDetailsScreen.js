import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Chip from '../../components/Chip';
import FormScreen from '../../components/FormScreen';
import FormTextField from '../../components/FormTextField';
import ListRow from '../../components/ListRow';
import StopMarker from '../../components/StopMarker';
import Text from '../../components/Text';
import { formatPhoneInput } from '../../domain/phoneNumber';
import { useConfig } from '../../hooks/useReferenceData';
import { getStop, setStop, useDraftStore } from '../../stores/draftStore';
import { spacing } from '../../theme';
import { createAddressDetails, createFormSchema, createFormValues } from './addressDetailsForm';

const NUMBER_FIELD_NAMES = ['entrance', 'floor', 'apartment'];
const LIFT_OPTIONS = ['none', 'passenger', 'freight'];

/**
 * The optional details of the draft's stop `route.params.stopIndex`.
 * @param {import('@react-navigation/native-stack').NativeStackScreenProps} props
 */
export default function AddressDetailsScreen({ navigation, route }) {
  const { stopIndex } = route.params;
  const { t } = useTranslation();
  const stop = useDraftStore((draft) => getStop(draft, stopIndex));
  const { control, handleSubmit, formState } = useForm({
    defaultValues: createFormValues(stop.details),
    resolver: zodResolver(createFormSchema(useConfig(), t)),
    mode: 'onTouched',
  });

  // Every way of leaving saves the form, so typed text is never lost. An invalid field stays open.
  usePreventRemove(formState.isDirty, ({ data }) => {
    const saveAndLeave = handleSubmit((formValues) => {
      setStop(stopIndex, { ...stop, details: createAddressDetails(formValues) });
      navigation.dispatch(data.action);
    });
    saveAndLeave();
  });

  return (
    <FormScreen
      title={t('addressDetails.title')}
      onBack={navigation.goBack}
      footer={<Button title={t('common.done')} onPress={navigation.goBack} />}
    >
      <ListRow title={stop.text} leading={<StopMarker isPickup={stopIndex === 0} />} />
      <View style={styles.row}>
        {NUMBER_FIELD_NAMES.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`addressDetails.${name}`)}
            keyboardType="numbers-and-punctuation"
            style={styles.numberField}
          />
        ))}
      </View>
      <LiftField control={control} />
      <ListRow
        title={t('addressDetails.contactTitle')}
        subtitle={t('addressDetails.contactHint')}
        style={styles.contactHeading}
      />
      <FormTextField
        control={control}
        name="contactName"
        label={t('addressDetails.contactName')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="contactPhone"
        label={t('addressDetails.contactPhone')}
        placeholder="+7"
        inputMode="tel"
        formatText={formatPhoneInput}
      />
    </FormScreen>
  );
}

function LiftField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'lift' });

  return (
    <View role="radiogroup" aria-label={t('addressDetails.lift')} style={styles.lift}>
      <Text variant="caption" weight="semibold" color="textSecondary">
        {t('addressDetails.lift')}
      </Text>
      <View style={styles.row}>
        {LIFT_OPTIONS.map((lift) => (
          <Chip
            key={lift}
            label={t(`addressDetails.liftOptions.${lift}`)}
            isSelected={field.value === lift}
            onPress={() => field.onChange(field.value === lift ? '' : lift)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  numberField: { flex: 1 },
  lift: { gap: spacing.xs },
  contactHeading: { paddingBottom: 0 },
});
