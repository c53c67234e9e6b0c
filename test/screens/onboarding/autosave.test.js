import { createAutosave } from '../../../screens/onboarding/autosave';

function createStoredAutosave(saveDraft) {
  const initialContent = { values: { notes: '' }, currentStep: 3 };
  return createAutosave({ initialContent, isStored: true, saveDraft });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a burst of changes is saved once', async () => {
  const saveDraft = jest.fn();
  const autosave = createStoredAutosave(saveDraft);

  ['a', 'ab', 'abc'].forEach((notes) => autosave.update({ values: { notes } }));
  await jest.runAllTimersAsync();

  expect(saveDraft.mock.calls).toEqual([[{ values: { notes: 'abc' }, currentStep: 3 }]]);
});

test('content that is changed back is not saved', async () => {
  const saveDraft = jest.fn();
  const autosave = createStoredAutosave(saveDraft);

  autosave.update({ values: { notes: 'a' } });
  autosave.update({ values: { notes: '' } });
  await autosave.save();

  expect(saveDraft).not.toHaveBeenCalled();
});

test('a change during a save is not reported as saved', async () => {
  const autosave = createStoredAutosave(async () => autosave.update({ currentStep: 5 }));

  autosave.update({ currentStep: 4 });
  await autosave.save();

  expect(autosave.status.getValue()).toBe('saving');
});

test('nothing is saved after stop', async () => {
  const saveDraft = jest.fn();
  const autosave = createStoredAutosave(saveDraft);

  autosave.update({ currentStep: 4 });
  autosave.stop();
  await jest.runAllTimersAsync();

  expect(saveDraft).not.toHaveBeenCalled();
});
