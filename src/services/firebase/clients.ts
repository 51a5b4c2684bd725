import { initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import {
  type Firestore as FirestoreLite,
  getFirestore as getFirestoreLite,
} from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';
import { z } from 'zod';
import { parseConfig } from '../../../domain/config';

const firebaseConfigSchema = z.object({
  apiKey: z.string().min(1),
  appId: z.string().min(1),
  projectId: z.string().min(1),
});

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  firestoreLite: FirestoreLite;
  functions: Functions;
}

export function createFirebaseClients(
  config: unknown,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp(
    parseConfig('config/firebase.json', firebaseConfigSchema, config),
  );
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app),
  };
}
