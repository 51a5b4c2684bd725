rules_version = '2';

// Whatever is not allowed here is denied, so a collection that is not listed
// is reachable only by the server.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasSessionClaim() {
      return request.auth != null && 'sessionId' in request.auth.token;
    }

    // The duration equals SESSION_IDLE_TIMEOUT_MS in domain/session.ts.
    function isLiveSession(session) {
      return session != null
        && session.data.userId == request.auth.uid
        && request.time < session.data.lastActiveAt + duration.value(15, 'm');
    }

    function hasLiveSession() {
      return hasSessionClaim() && isLiveSession(
        get(/databases/$(database)/documents/sessions/$(request.auth.token.sessionId))
      );
    }

    function isOwner() {
      return hasLiveSession() && resource.data.userId == request.auth.uid;
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    match /sessions/{sessionId} {
      function isCurrentSession() {
        return hasSessionClaim()
          && sessionId == request.auth.token.sessionId
          && isLiveSession(resource);
      }

      function isHeartbeat() {
        return request.resource.data.lastActiveAt == request.time
          && getChangedFields().hasOnly(['lastActiveAt']);
      }

      allow get: if isCurrentSession();
      allow update: if isCurrentSession() && isHeartbeat();
    }

    match /users/{userId} {
      allow read: if isOwner();
    }

    match /institutions/{institutionId} {
      allow read: if isOwner();
    }

    match /accounts/{accountId} {
      allow read: if isOwner();
    }

    match /transactions/{transactionId} {
      allow read: if isOwner();
    }

    match /digests/{digestId} {
      allow read: if isOwner();
    }

    match /transfers/{transferId} {
      allow read: if isOwner();
    }

    match /payments/{paymentId} {
      allow read: if isOwner();
    }

    match /deposits/{depositId} {
      allow read: if isOwner();
    }

    match /payees/{payeeId} {
      allow read: if isOwner();
    }

    match /cards/{cardId} {
      allow read: if isOwner();
    }

    match /statements/{statementId} {
      allow read: if isOwner();
    }

    match /notices/{noticeId} {
      function isUnchangedOrTrue(field) {
        return !(field in getChangedFields()) || request.resource.data[field] == true;
      }

      allow read: if isOwner();
      allow update: if isOwner()
        && getChangedFields().hasOnly(['isSeen', 'isPushShown'])
        && isUnchangedOrTrue('isSeen')
        && isUnchangedOrTrue('isPushShown');
    }

    // A client transaction reads a document before it creates it.
    function isOwnerOrAbsent() {
      return hasLiveSession()
        && (resource == null || resource.data.userId == request.auth.uid);
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    // The maximum is JavaScript's largest safe integer.
    function isEpochMs(value) {
      return value is int && value >= 0 && value <= 9007199254740991;
    }

    function isOwnAccount(accountId) {
      return get(/databases/$(database)/documents/accounts/$(accountId)).data.userId == request.auth.uid;
    }

    function isOnOwnTransaction(data, transactionId) {
      let row = get(/databases/$(database)/documents/transactions/$(transactionId)).data;
      return data.userId == request.auth.uid
        && row.userId == request.auth.uid
        && row.accountId == data.accountId;
    }

    // Rules have no loops, so the items are matched as lines of one string.
    // The round trip fails for an item that is not a string or has a line break.
    function isStringList(items, maxCount, itemPattern) {
      return items is list
        && items.size() <= maxCount
        && (items.size() == 0 || (
          items.join('\n').split('\n') == items
          && (items.join('\n') + '\n').matches('(' + itemPattern + '\n)+')
        ));
    }

    // The pattern equals idSchema in domain/ids.ts.
    function isIdList(items, maxCount) {
      return isStringList(items, maxCount, '[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function hasNoDuplicates(items) {
      return items.toSet().size() == items.size();
    }

    match /alerts/{alertId} {
      // The range of threshold equals customerAmountSchema in domain/parseAmount.ts.
      function hasValidSettings(data) {
        return data.threshold is int
          && data.threshold > 0
          && data.threshold < 100000000000
          && data.channel in ['push', 'email']
          && data.enabled is bool
          && isIdList([alertId, data.accountId], 2)
          && isOwnAccount(data.accountId);
      }

      allow get, delete: if isOwnerOrAbsent();
      allow list: if isOwner();
      allow create: if hasLiveSession()
        && hasExactFields(request.resource.data, ['id', 'userId', 'accountId', 'threshold', 'channel', 'enabled'])
        && request.resource.data.id == alertId
        && request.resource.data.userId == request.auth.uid
        && hasValidSettings(request.resource.data);
      allow update: if isOwner()
        && getChangedFields().hasOnly(['accountId', 'threshold', 'channel', 'enabled'])
        && hasValidSettings(request.resource.data);
    }

    match /preferences/{userId} {
      function isValidPreferences(data) {
        return hasExactFields(data, ['id', 'userId', 'isPushEnabled', 'emailsUnseenPush'])
          && data.id == userId
          && data.userId == userId
          && data.isPushEnabled is bool
          && data.emailsUnseenPush is bool;
      }

      allow get: if hasLiveSession() && userId == request.auth.uid;
      allow list: if isOwner();
      allow create, update: if hasLiveSession()
        && userId == request.auth.uid
        && isValidPreferences(request.resource.data);
    }

    match /dismissals/{dismissalId} {
      function isValidDismissal(data) {
        return hasExactFields(data, ['id', 'userId', 'kind', 'targetId', 'accountId'])
          && data.kind in ['series', 'pairing']
          && isIdList([data.targetId, data.accountId], 2)
          && data.userId == request.auth.uid
          && data.id == dismissalId
          && dismissalId == [data.userId, data.kind, data.targetId].join('_')
          && isOwnAccount(data.accountId);
      }

      allow read: if isOwner();
      allow create: if hasLiveSession() && isValidDismissal(request.resource.data);
      allow update: if isOwner() && isValidDismissal(request.resource.data);
      allow delete: if isOwnerOrAbsent();
    }

    match /annotations/{transactionId} {
      // The limits equal those in domain/history/annotations.ts. Lengths use
      // patterns, which count code points.
      function isValidAnnotation(data) {
        return hasExactFields(data, ['id', 'userId', 'accountId', 'tags', 'note', 'photoIds', 'editIds', 'updatedAt'])
          && data.id == transactionId
          && data.note is string
          && data.note.matches('(?s).{0,500}')
          && isStringList(data.tags, 10, '.{1,30}')
          && hasNoDuplicates(data.tags)
          && isIdList(data.photoIds, 5)
          && hasNoDuplicates(data.photoIds)
          && isIdList(data.editIds, 20)
          && isEpochMs(data.updatedAt)
          && isOnOwnTransaction(data, transactionId);
      }

      function getPhotoPath(photoId) {
        return /databases/$(database)/documents/photos/$(photoId);
      }

      function isPhotoOfTransaction(photoId) {
        let photo = getAfter(getPhotoPath(photoId)).data;
        return photo.userId == request.auth.uid && photo.transactionId == transactionId;
      }

      // One write adds at most one photo and removes at most one.
      function isValidPhotoChange(previousIds) {
        let addedIds = request.resource.data.photoIds.removeAll(previousIds);
        let removedIds = previousIds.removeAll(request.resource.data.photoIds);
        return (addedIds.size() == 0 || (addedIds.size() == 1 && isPhotoOfTransaction(addedIds[0])))
          && (removedIds.size() == 0 || (removedIds.size() == 1 && !existsAfter(getPhotoPath(removedIds[0]))));
      }

      allow get: if isOwnerOrAbsent();
      allow list: if isOwner();
      allow create: if hasLiveSession()
        && isValidAnnotation(request.resource.data)
        && isValidPhotoChange([]);
      allow update: if isOwner()
        && isValidAnnotation(request.resource.data)
        && isValidPhotoChange(resource.data.photoIds);
    }

    match /photos/{photoId} {
      // The key length equals MAX_STORAGE_KEY_LENGTH in domain/photos.ts.
      function isValidPhoto(data) {
        return hasExactFields(data, ['id', 'userId', 'accountId', 'transactionId', 'storageKey', 'kind', 'createdAt'])
          && data.id == photoId
          && data.kind in ['receipt', 'other']
          && data.storageKey is string
          && data.storageKey.size() > 0
          && data.storageKey.size() <= 1024
          && isEpochMs(data.createdAt)
          && isIdList([data.transactionId], 1)
          && isOnOwnTransaction(data, data.transactionId);
      }

      function isListedAfterWrite(transactionId) {
        return photoId in getAfter(/databases/$(database)/documents/annotations/$(transactionId)).data.photoIds;
      }

      allow get: if isOwnerOrAbsent();
      allow list: if isOwner();
      allow create: if hasLiveSession()
        && isValidPhoto(request.resource.data)
        && isListedAfterWrite(request.resource.data.transactionId);
      allow delete: if isOwner()
        && resource.data.kind != 'check'
        && !isListedAfterWrite(resource.data.transactionId);
    }
  }
}
