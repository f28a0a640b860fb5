import { act, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { fillField, pressControl, renderEditorApp } from '@test/editorApp';
import { fakeApi } from '@test/fakeApi';
import { buildOverview, buildQuestionDetail, buildTopic } from '@test/fixtures/questions';
import { buildUser } from '@test/fixtures/users';
import { signInAs } from '@test/session';

import { useQuestionDraftStore } from '../questionDraftStore';

async function findSentQuestion(index: number = 0): Promise<Schemas['QuestionInput'] | undefined> {
  await waitFor(() =>
    expect(fakeApi.getRequests('post', '/editor/questions')).toHaveLength(index + 1),
  );
  return fakeApi.getRequests('post', '/editor/questions')[index]?.body;
}

function refuseAsIncomplete(): void {
  fakeApi.fail('post', '/editor/questions', {
    status: 400,
    code: 'questionIncomplete',
    errors: [{ field: 'correctOptions', code: 'missing', message: '' }],
  });
}

/** Returns the id in the failed request. */
async function publishWithFailure(): Promise<string> {
  fakeApi.fail('post', '/editor/questions', { status: 504, code: 'internalError' });
  await pressControl('Publish');
  await screen.findByText(/Not saved/);
  return (await findSentQuestion())?.id ?? 'missing';
}

beforeEach(async () => {
  useQuestionDraftStore.setState({ draftsByUserId: {} });
  fakeApi.on('get', '/editor/overview', () => buildOverview());
  fakeApi.on('get', '/editor/topics', () => ({ items: [buildTopic()], nextCursor: null }));
  fakeApi.on('post', '/editor/questions', () => buildQuestionDetail());
  await renderEditorApp('/editor/questions/new');
  await fillField('Question', 'Find the range.');
});

describe('a new question', () => {
  it('has one correct option when it is single-correct', async () => {
    await pressControl('Option A is correct', 'radio');
    await pressControl('Option C is correct', 'radio');
    await pressControl('Publish');

    expect(await findSentQuestion()).toMatchObject({ type: 'singleMCQ', correctOptions: [2] });
  });

  it('has every ticked option when it is multi-correct', async () => {
    await pressControl('Multiple', 'radio');
    await pressControl('Option D is correct', 'checkbox');
    await pressControl('Option A is correct', 'checkbox');
    await pressControl('Publish');

    expect(await findSentQuestion()).toMatchObject({ type: 'multiMCQ', correctOptions: [0, 3] });
  });

  it('accepts several numeric answers', async () => {
    await pressControl('Numeric', 'radio');
    await fillField('Answer', '-2');
    await pressControl('Accept another answer');
    await fillField('Answer 2', '1.9');
    await fillField('Answer 2 up to', '2.1');
    await pressControl('Publish');

    expect((await findSentQuestion())?.numericRanges).toEqual([
      { min: -2, max: -2 },
      { min: 1.9, max: 2.1 },
    ]);
  });

  it('repeats its id when a failed save is retried', async () => {
    const firstId = await publishWithFailure();

    await pressControl('Publish');

    expect(await findSentQuestion(1)).toMatchObject({ id: firstId });
  });

  it('has a new id when it is edited after a failed save', async () => {
    const firstId = await publishWithFailure();

    await fillField('Question', 'Find the height.');
    await pressControl('Publish');

    expect((await findSentQuestion(1))?.id).not.toBe(firstId);
  });

  it('keeps its options through a change of type', async () => {
    await fillField('Option A', '10 m');

    await pressControl('Numeric', 'radio');
    await pressControl('Single', 'radio');

    expect(screen.getByLabelText('Option A')).toHaveDisplayValue('10 m');
  });

  it('takes a topic that is created in place', async () => {
    fakeApi.on('post', '/editor/topics', ({ body }) => ({ ...body, id: 'topic-2' }));

    await pressControl('New topic');
    await fillField('Chapter', 'Optics');
    await fillField('Topic name', 'Lenses');
    await pressControl('NEET', 'checkbox');
    await pressControl('Create topic');

    expect(await screen.findByLabelText('Topic: Lenses')).toBeOnTheScreen();
  });

  it('starts the next question empty, in the same topic', async () => {
    await pressControl('Topic: Choose a topic');
    await pressControl(/Projectile motion/, 'radio');

    await pressControl('Save and add another');

    await waitFor(() => expect(screen.getByLabelText('Question')).toHaveDisplayValue(''));
    expect(screen.getByLabelText('Topic: Projectile motion')).toBeOnTheScreen();
  });

  it('lists what publishing still needs', async () => {
    refuseAsIncomplete();

    await pressControl('Publish');

    expect(await screen.findByText('Mark the correct option.')).toBeOnTheScreen();
  });

  it('can be saved as a draft when it is incomplete', async () => {
    refuseAsIncomplete();
    await pressControl('Publish');

    await pressControl('Save as a draft');

    expect(await findSentQuestion(1)).toMatchObject({ status: 'draft' });
  });

  it('keeps its text after a failed save', async () => {
    fakeApi.setOffline(true);

    await pressControl('Publish');

    expect(await screen.findByText(/We could not reach Kasoti/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Question')).toHaveDisplayValue('Find the range.');
  });

  it('is offered on the Console after the editor leaves it', async () => {
    await pressControl('Back');

    await pressControl(/Unfinished question/);

    expect(await screen.findByLabelText('Question')).toHaveDisplayValue('Find the range.');
  });

  it('is emptied when its restored changes are discarded', async () => {
    await pressControl('Back');
    await pressControl(/Unfinished question/);

    await pressControl('Discard');
    await pressControl('Discard changes');

    expect(screen.getByLabelText('Question')).toHaveDisplayValue('');
  });

  it('is not shown to another account on the same device', async () => {
    await act(() => signInAs(buildUser({ id: 'other-editor', role: 'editor' })));

    expect(await screen.findByLabelText('Question')).toHaveDisplayValue('');
  });
});
