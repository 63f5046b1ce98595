import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import Logo from '../../src/components/artwork/Logo';
import Chip from '../../src/components/Chip';
import Notice from '../../src/components/Notice';
import Text from '../../src/components/Text';
import { formatPhone } from '../../src/domain/phoneNumber';
import { spacing } from '../../src/theme';
import { DEVICE_TOKEN_KEY } from '../services/createFakePushService';
import PanelSection from './PanelSection';

const SCENARIO_LABELS = {
  normal: 'Normal',
  no_crew: 'No crew',
  lost_signal: 'Lost signal',
  late: 'Late',
  crew_withdrawal: 'Crew withdrawal',
};
const CLOCK_STEPS = [
  { label: '+1 min', seconds: 60 },
  { label: '+10 min', seconds: 600 },
  { label: '+1 h', seconds: 3600 },
];

/**
 * Controls of the development server and of the fake PushService.
 * @param {{
 *   devServer: ReturnType<import('./useDevServer').useDevServer>,
 *   onPushMessage: (message: import('../../src/services/pushService').PushMessage) => void,
 * }} props
 */
export default function ControlPanel({ devServer, onPushMessage }) {
  const { state, error, selectScenario, advanceClock } = devServer;

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Logo size={40} />
        <Text variant="heading" role="heading">
          Kuzovok preview
        </Text>
      </View>
      {error && (
        <Notice
          tone="danger"
          message={`Development server: ${error.message}. See the output of “npm run dev”.`}
        />
      )}
      {state && (
        <>
          <SignInSection testLogins={state.testLogins} lastSms={state.lastSms} />
          <ScenarioSection state={state} onSelect={selectScenario} />
          <ClockSection time={state.time} onAdvance={advanceClock} />
          <PushSection pushMessages={state.pushMessages} onEmit={onPushMessage} />
        </>
      )}
    </View>
  );
}

function SignInSection({ testLogins, lastSms }) {
  return (
    <PanelSection icon="key-outline" title="Sign-in codes">
      {testLogins.map((testLogin) => (
        <CodeRow key={testLogin.phoneE164} label="Test login" {...testLogin} />
      ))}
      {lastSms ? (
        <CodeRow label="Last SMS" {...lastSms} />
      ) : (
        <Hint>For any other number, the SMS code appears here.</Hint>
      )}
    </PanelSection>
  );
}

function CodeRow({ label, phoneE164, code }) {
  return (
    <View style={styles.codeRow}>
      <Text variant="callout" color="textSecondary" style={styles.codeLabel}>
        {label}
      </Text>
      <Text style={styles.phone}>{formatPhone(phoneE164)}</Text>
      <Text weight="semibold">{code}</Text>
    </View>
  );
}

function ScenarioSection({ state, onSelect }) {
  return (
    <PanelSection icon="git-branch-outline" title="Dispatch scenario">
      <View role="radiogroup" aria-label="Dispatch scenario" style={styles.chips}>
        {state.scenarios.map((scenario) => (
          <Chip
            key={scenario}
            label={SCENARIO_LABELS[scenario] ?? scenario}
            isSelected={scenario === state.scenario}
            onPress={() => onSelect(scenario)}
          />
        ))}
      </View>
    </PanelSection>
  );
}

function ClockSection({ time, onAdvance }) {
  const actions = CLOCK_STEPS.map(({ label, seconds }) => ({
    label,
    onPress: () => onAdvance(seconds),
  }));

  return (
    <PanelSection icon="time-outline" title="Clock" actions={actions}>
      <Hint>Server time: {format(time, 'd MMMM, HH:mm:ss')}</Hint>
    </PanelSection>
  );
}

function PushSection({ pushMessages, onEmit }) {
  const deviceToken = localStorage.getItem(DEVICE_TOKEN_KEY);
  const message = pushMessages.findLast(({ token }) => token === deviceToken);
  const actions = message && [
    { label: 'Deliver', onPress: () => onEmit({ ...message.data, wasTapped: false }) },
    { label: 'Tap', onPress: () => onEmit({ ...message.data, wasTapped: true }) },
  ];

  return (
    <PanelSection icon="notifications-outline" title="Latest push" actions={actions}>
      <Hint>
        {message ? `${message.title}. ${message.body}` : 'Place an order to receive one.'}
      </Hint>
    </PanelSection>
  );
}

function Hint({ children }) {
  return (
    <Text variant="callout" color="textSecondary">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  codeRow: { flexDirection: 'row', alignItems: 'baseline' },
  codeLabel: { width: 88 },
  phone: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
