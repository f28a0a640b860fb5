import {
  buildPage,
  pressControls,
  renderAsEditor,
  setSwitch,
  setUpBuilders,
  typeText,
  waitForBody,
} from '@test/builderSupport';
import { fakeApi } from '@test/fakeApi';
import { buildSeries, buildSeriesTest } from '@test/fixtures/series';
import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';

const firstTest = buildSeriesTest({ id: 'first', title: 'Kinematics' });
const secondTest = buildSeriesTest({ id: 'second', title: 'Optics' });

async function openSeries(overrides: Partial<Schemas['SeriesDetail']>): Promise<void> {
  fakeApi.on('get', '/series/{id}', () => buildSeries(overrides));
  await renderAsEditor('/editor/series/series-1');
  await screen.findByText('Mechanics, by chapter');
}

async function openPriceStep(): Promise<void> {
  await renderAsEditor('/editor/series/new');
  await typeText('Title', 'Rank Booster');
  await pressControls('radio', 'NEET');
  await pressControls('button', 'Continue', 'Continue');
}

beforeEach(setUpBuilders);

describe('The editor’s Series tab', () => {
  it('lists series with their state and price', async () => {
    fakeApi.on('get', '/editor/series', () =>
      buildPage([buildSeries({ published: false, priceInr: 199 })]),
    );
    await renderAsEditor('/catalog');
    expect(await screen.findByRole('button', { name: /Mechanics/ })).toHaveTextContent(/Draft₹199/);
  });

  it('opens a test from the list of tests', async () => {
    const app = await renderAsEditor('/catalog?list=tests');
    await pressControls('button', /Laws of Motion/);
    expect(app.getPathname()).toBe('/editor/tests/test-1');
  });

  it('leads to the series builder when there is no series', async () => {
    fakeApi.on('get', '/editor/series', () => buildPage([]));
    const app = await renderAsEditor('/catalog');
    await pressControls('button', 'Create a series');
    expect(app.getPathname()).toBe('/editor/series/new');
  });
});

describe('Series builder', () => {
  it('creates a published, paid series', async () => {
    await openPriceStep();
    await typeText('Price in rupees', '199');
    await typeText('Store product id', 'rank_booster');
    await pressControls('button', 'Continue');
    await setSwitch('Published', true);
    await pressControls('button', 'Save series');
    expect(await waitForBody('post', '/editor/series')).toEqual({
      title: 'Rank Booster',
      exam: 'neet',
      kind: 'mock',
      priceInr: 199,
      storeProductId: 'rank_booster',
      published: true,
      testIds: [],
    });
  });

  it('asks for a title', async () => {
    await renderAsEditor('/editor/series/new');
    await pressControls('button', 'Continue');
    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  });

  it('refuses a price in paise', async () => {
    await openPriceStep();
    await typeText('Price in rupees', '99.50');
    await pressControls('button', 'Continue');
    expect(screen.getByText(/Enter whole rupees/)).toBeOnTheScreen();
  });

  it('returns to a product id that another series uses', async () => {
    const errors = [{ field: 'storeProductId', code: 'storeProductIdTaken', message: 'taken' }];
    fakeApi.fail('post', '/editor/series', { status: 400, code: 'validationFailed', errors });
    await openPriceStep();
    await typeText('Store product id', 'rank_booster');
    await pressControls('button', 'Continue', 'Save series');
    expect(
      await screen.findByText('Another series already uses this product id.'),
    ).toBeOnTheScreen();
  });

  it('saves a new order of tests and stays published', async () => {
    await openSeries({ tests: [firstTest, secondTest] });
    await pressControls(
      'button',
      'Tests and their order',
      'Move Optics up',
      'Continue',
      'Continue',
      'Save series',
    );
    expect(await waitForBody('put', '/editor/series/{id}')).toMatchObject({
      testIds: ['second', 'first'],
      published: true,
    });
  });

  it('warns about buyers when its review unpublishes a paid series', async () => {
    await openSeries({ priceInr: 199 });
    await pressControls('button', 'Price', 'Continue');
    await setSwitch('Published', false);
    expect(await screen.findByText('Students who bought it lose access')).toBeOnTheScreen();
  });

  it('moves a test in from another series', async () => {
    await openSeries({ tests: [firstTest] });
    await pressControls('button', 'Tests and their order', 'Move a test here');
    await pressControls('radio', /Laws of Motion/);
    await pressControls('button', 'Continue', 'Continue', 'Save series');
    expect(await waitForBody('put', '/editor/series/{id}')).toMatchObject({
      testIds: ['first', 'test-1'],
    });
  });

  it('includes a test that joined the series during the edit', async () => {
    fakeApi.fail('put', '/editor/series/{id}', { status: 409, code: 'seriesTestsChanged' });
    await openSeries({ tests: [firstTest] });
    await pressControls('button', 'Price');
    await typeText('Price in rupees', '49');
    fakeApi.on('get', '/series/{id}', () => buildSeries({ tests: [firstTest, secondTest] }));
    await pressControls('button', 'Continue', 'Save series');
    expect(await screen.findByText('2. Optics')).toBeOnTheScreen();
  });
});

describe('A saved series', () => {
  it('is published by its switch', async () => {
    await openSeries({ published: false });
    await setSwitch('Published', true);
    expect(await waitForBody('put', '/editor/series/{id}/published')).toEqual({ published: true });
  });

  it('shows the product id to create in the stores when it is paid', async () => {
    await openSeries({ priceInr: 199, storeProductId: null, productId: 'series_77aa' });
    expect(screen.getByText('series_77aa')).toBeOnTheScreen();
  });

  it('warns about its buyers before it is unpublished', async () => {
    await openSeries({ priceInr: 199 });
    await setSwitch('Published', false);
    expect(await screen.findByText('Students who bought it lose access')).toBeOnTheScreen();
  });

  it('explains why a series with purchases cannot be deleted', async () => {
    fakeApi.fail('delete', '/editor/series/{id}', { status: 409, code: 'seriesHasPurchases' });
    await openSeries({});
    await pressControls('button', 'Delete series', 'Yes, delete');
    expect(await screen.findByText(/can only be unpublished/)).toBeOnTheScreen();
  });
});
