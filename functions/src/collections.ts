import type {
  CollectionReference,
  DocumentData,
  Firestore,
} from 'firebase-admin/firestore';
import type { Account } from '../../domain/accounts';
import type { Annotation } from '../../domain/history/annotations';
import type { Digest } from '../../domain/history/digest';
import type { Institution } from '../../domain/institutions';
import type { BankLocation } from '../../domain/locations';
import type { Dismissal } from '../../domain/outlook/dismissals';
import type { Payee } from '../../domain/payees';
import type { Photo } from '../../domain/photos';
import type { Preferences } from '../../domain/preferences';
import type { Transaction } from '../../domain/transactions';
import type { LinkSession, ProviderLink } from './aggregation/records';
import type { AlertRecord } from './alerts/records';
import type { UserRecord } from './bank/customers';
import type { AuditRecord, OperationRecord } from './bank/operation';
import type { CardRecord } from './cards/records';
import type {
  CheckImageHashRecord,
  CheckImageRecord,
  DepositRecord,
} from './deposits/records';
import type { LocationCell } from './finder/locationIndex';
import type { DigestAliases } from './history/digestParts';
import type { LimitUsage } from './limits/dailyLimits';
import type { PaymentRecord, TransferRecord } from './movements/records';
import type { NoticeRecord } from './notices/createNotice';
import type { RequestKeyRecord } from './requests/requestKeys';
import type { SignInAttempts } from './session/attempts';
import type { StoredCredential } from './session/credentials';
import type { KnownDevice } from './session/knownDevices';
import type { Session } from './session/sessions';
import type { SignInCodeRecord } from './session/signInCodes';
import type {
  StatementPart,
  StatementRecord,
  StatementRun,
} from './statements/records';

/** Every collection, typed. The rules tests require a row for each key. */
export function getCollections(firestore: Firestore) {
  function getCollection<Document extends DocumentData>(name: string) {
    return firestore.collection(name) as CollectionReference<
      Document,
      Document
    >;
  }

  return {
    users: getCollection<UserRecord>('users'),
    sessions: getCollection<Session>('sessions'),
    institutions: getCollection<Institution>('institutions'),
    providerLinks: getCollection<ProviderLink>('providerLinks'),
    linkSessions: getCollection<LinkSession>('linkSessions'),
    accounts: getCollection<Account>('accounts'),
    transactions: getCollection<Transaction>('transactions'),
    digests: getCollection<Digest>('digests'),
    digestAliases: getCollection<DigestAliases>('digestAliases'),
    annotations: getCollection<Annotation>('annotations'),
    photos: getCollection<Photo>('photos'),
    notices: getCollection<NoticeRecord>('notices'),
    alerts: getCollection<AlertRecord>('alerts'),
    dismissals: getCollection<Dismissal>('dismissals'),
    preferences: getCollection<Preferences>('preferences'),
    cards: getCollection<CardRecord>('cards'),
    payees: getCollection<Payee>('payees'),
    transfers: getCollection<TransferRecord>('transfers'),
    payments: getCollection<PaymentRecord>('payments'),
    deposits: getCollection<DepositRecord>('deposits'),
    checkImages: getCollection<CheckImageRecord>('checkImages'),
    checkImageHashes: getCollection<CheckImageHashRecord>('checkImageHashes'),
    statements: getCollection<StatementRecord>('statements'),
    statementParts: getCollection<StatementPart>('statementParts'),
    statementRuns: getCollection<StatementRun>('statementRuns'),
    locations: getCollection<BankLocation>('locations'),
    locationCells: getCollection<LocationCell>('locationCells'),
    requestKeys: getCollection<RequestKeyRecord>('requestKeys'),
    limitUsage: getCollection<LimitUsage>('limitUsage'),
    credentials: getCollection<StoredCredential>('credentials'),
    signInAttempts: getCollection<SignInAttempts>('signInAttempts'),
    signInCodes: getCollection<SignInCodeRecord>('signInCodes'),
    knownDevices: getCollection<KnownDevice>('knownDevices'),
    bankOperations: getCollection<OperationRecord>('bankOperations'),
    auditRecords: getCollection<AuditRecord>('auditRecords'),
  };
}
