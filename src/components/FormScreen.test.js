import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import '../i18n';
import Button from './Button';
import FormScreen from './FormScreen';
import TextField from './TextField';

function renderForm() {
  return render(
    <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 0, right: 0 }}>
      <FormScreen title="Details" onBack={jest.fn()} footer={<Button title="Done" />}>
        <TextField label="Floor" />
      </FormScreen>
    </SafeAreaInsetsContext>,
  );
}

// The keyboard library's mock renders its components as plain views that keep their props.
function getViewWithProp(propName) {
  return screen.root.queryAll((view) => propName in view.props)[0];
}

it('keeps the title below the status bar', async () => {
  await renderForm();

  expect(screen.getByText('Details').parent).toHaveStyle({ marginTop: 59 });
});

it('keeps the button above the home indicator', async () => {
  await renderForm();

  expect(getViewWithProp('offset')).toHaveStyle({ marginBottom: 34 });
});

it('attaches the button to the keyboard', async () => {
  await renderForm();

  expect(getViewWithProp('offset')).toContainElement(screen.getByText('Done'));
});

it("adds the footer's height to the space between the caret and the keyboard", async () => {
  await renderForm();

  const [footer] = getViewWithProp('offset').children;
  await fireEvent(footer, 'layout', { nativeEvent: { layout: { height: 80 } } });

  expect(getViewWithProp('bottomOffset')).toHaveProp('bottomOffset', 184);
});
