import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderEditorApp } from '@test/editorApp';
import { fakeApi } from '@test/fakeApi';
import { buildTopic } from '@test/fixtures/questions';

const USED_TOPIC = buildTopic({ questionCount: 4, publishedCount: 4 });
const UNUSED_TOPIC = buildTopic({ id: 'topic-2', name: 'Relative motion' });

beforeEach(async () => {
  fakeApi.on('get', '/editor/topics', () => ({
    items: [USED_TOPIC, UNUSED_TOPIC],
    nextCursor: null,
  }));
  await renderEditorApp('/editor/topics');
  await screen.findByText('Projectile motion');
});

describe('topic management', () => {
  it('heads each chapter once', () => {
    expect(screen.getAllByText('Kinematics')).toHaveLength(1);
  });

  it('requires an exam for a new topic', async () => {
    await pressControl('New topic');

    await pressControl('Create topic');

    expect(await screen.findByText('Choose at least one exam.')).toBeOnTheScreen();
  });

  it('suggests a merge when a new name is taken', async () => {
    fakeApi.fail('put', '/editor/topics/{id}', { status: 409, code: 'topicExists' });
    await pressControl(/Projectile motion/);
    await pressControl('Edit topic');
    await fillField('Topic name', 'Relative motion');

    await pressControl('Save topic');

    expect(await screen.findByText(/Merge the two instead/)).toBeOnTheScreen();
  });

  it('merges a topic into the chosen one', async () => {
    fakeApi.on('post', '/editor/topics/{id}/merge', () => UNUSED_TOPIC);
    await pressControl(/Projectile motion/);
    await pressControl(/Merge into another topic/);
    await pressControl(/Relative motion/, 'radio');

    await pressControl('Yes, merge');

    await screen.findByText('Topics merged');
    expect(fakeApi.getRequests('post', '/editor/topics/{id}/merge')).toMatchObject([
      { params: { id: 'topic-1' }, body: { targetTopicId: 'topic-2' } },
    ]);
  });

  it('deletes a topic that has no questions', async () => {
    fakeApi.on('delete', '/editor/topics/{id}', () => undefined);
    await pressControl(/Relative motion/);
    await pressControl('Delete topic');

    await pressControl('Yes, delete');

    expect(await screen.findByText('Topic deleted')).toBeOnTheScreen();
  });

  it('offers no deletion for a topic that has questions', async () => {
    await pressControl(/Projectile motion/);

    await screen.findByText('See 4 questions');
    expect(screen.queryByText('Delete topic')).toBeNull();
  });
});
