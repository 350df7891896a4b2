import { fireEvent, screen } from '@testing-library/react-native';
import { createNodeServices } from '../dev/fakes/createNodeServices';
import { createTestDevice } from '../test/fixtures';
import { renderApp } from '../test/renderApp';

test('a user who has finished onboarding starts on Trips', async () => {
  await renderApp(await createTestDevice());

  expect(screen.getByRole('tab', { name: 'Trips' })).toBeSelected();
});

describe('if a database fails to open', () => {
  afterEach(() => jest.restoreAllMocks());

  async function renderWithFailingDatabase() {
    const services = await createNodeServices({ device: { languageCode: 'de' } });
    const openDatabase = jest.spyOn(services.databases, 'openDatabase').mockImplementation(() => {
      throw new Error('database or disk is full');
    });
    const deleteDatabase = jest.spyOn(services.databases, 'deleteDatabase');
    jest.spyOn(console, 'error').mockImplementation();
    await renderApp({ services });
    return { openDatabase, deleteDatabase };
  }

  test('the recovery screen appears in the system language and nothing is deleted', async () => {
    const { deleteDatabase } = await renderWithFailingDatabase();

    expect(screen.getByText('Etwas ist schiefgelaufen')).toBeOnTheScreen();
    expect(deleteDatabase).not.toHaveBeenCalled();
  });

  test('trying again starts the app once the database opens', async () => {
    const { openDatabase } = await renderWithFailingDatabase();
    openDatabase.mockRestore();

    fireEvent.press(screen.getByRole('button', { name: 'Erneut versuchen' }));

    expect(await screen.findByRole('button', { name: 'Code senden' })).toBeOnTheScreen();
  });
});
