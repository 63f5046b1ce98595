import { releaseIdempotencyKey, updateDraft, useDraftStore } from './draftStore';

it('keeps the key of a request in flight when an earlier request settles', () => {
  updateDraft({ idempotencyKey: 'second-key' });

  releaseIdempotencyKey('first-key');

  expect(useDraftStore.getState().idempotencyKey).toBe('second-key');
});
