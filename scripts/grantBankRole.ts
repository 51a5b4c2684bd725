// Run by an operator who has Application Default Credentials for the project.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { grantBankRole } from '../functions/src/bank/role';

async function main(): Promise<void> {
  const [projectId, userId] = process.argv.slice(2);
  if (!projectId || !userId) {
    throw new Error(
      'Usage: npm run grant-bank-role -- <project id> <Firebase Auth user id>',
    );
  }
  const app = initializeApp({ projectId });
  await grantBankRole(
    { auth: getAuth(app), firestore: getFirestore(app) },
    userId,
  );
  console.log(
    `Granted the bank role to ${userId}. It applies from the user's next ID token.`,
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
