import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { buildNewUser, buildUser } from '@test/fixtures/users';
import { renderApp } from '@test/renderApp';

import { useOnboardingDraftStore } from '../onboardingDraftStore';

async function pressButton(name: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function chooseAndContinue(...choices: string[]): Promise<void> {
  for (const name of choices) {
    fireEvent.press(screen.getByRole('radio', { name }));
    await pressButton('Continue');
  }
}

describe('Onboarding', () => {
  beforeEach(async () => {
    useOnboardingDraftStore.setState(useOnboardingDraftStore.getInitialState());
    fakeApi.on('put', '/me/onboarding', ({ body }) => buildUser(body));
    await renderApp({ user: buildNewUser() });
  });

  it("saves a student's choices and opens Home", async () => {
    await chooseAndContinue('Student', 'NEET', 'Dropper');
    await pressButton('Get started');

    await screen.findByRole('heading', { name: 'Asha' });
    expect(fakeApi.getRequests('put', '/me/onboarding')).toMatchObject([
      { body: { role: 'student', targetExam: 'neet', classLevel: 'dropper' } },
    ]);
  });

  it('requires an exam from a student', async () => {
    await chooseAndContinue('Student');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('lets a mentor skip the exam and the class', async () => {
    await chooseAndContinue('Mentor');
    await pressButton('Skip');
    await pressButton('Skip');
    await pressButton('Get started');

    await screen.findByLabelText('Profile');
    expect(fakeApi.getRequests('put', '/me/onboarding')).toMatchObject([
      { body: { role: 'mentor', targetExam: null, classLevel: null } },
    ]);
  });

  it('keeps the choices when saving fails', async () => {
    await chooseAndContinue('Student', 'NEET', 'Dropper');
    fakeApi.setOffline(true);

    await pressButton('Get started');

    expect(await screen.findByText(/could not reach Kasoti/)).toBeOnTheScreen();
    expect(screen.getByText('NEET')).toBeOnTheScreen();
  });
});
