import { screen } from '@testing-library/react-native';

import { createEstimateList, PRICED_DRAFT } from '../../testing/estimateFixtures';
import { renderApp } from '../../testing/renderApp';

async function enterComment(comment) {
  const { user } = await renderApp({
    draft: PRICED_DRAFT,
    routes: { 'GET /estimates': createEstimateList() },
  });
  await user.press(screen.getByText('Comment'));
  await user.paste(screen.getByLabelText('What the crew should know'), comment);
}

it('accepts 500 characters', async () => {
  await enterComment('я'.repeat(500));

  expect(screen.getByRole('button', { name: 'Done' })).toBeEnabled();
});

it('keeps a pasted comment over the limit and asks to shorten it', async () => {
  await enterComment('я'.repeat(501));

  expect(screen.getByText('501 of 500')).toBeOnTheScreen();
  expect(screen.getByText('Shorten the comment to 500 characters')).toBeOnTheScreen();
});
