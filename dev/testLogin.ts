import { makeSecrets } from '../server/secrets';
import type { Store } from '../server/store/types';

export const TEST_LOGIN = { email: 'test@example.com', password: 'sayleaf-test' };

export async function addTestLogin(store: Store) {
  const { secrets } = await makeSecrets(TEST_LOGIN.password);
  await store.accounts.create(TEST_LOGIN.email, secrets);
}
