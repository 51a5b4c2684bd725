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

    match /sessions/{sessionId} {
      function isCurrentSession() {
        return hasSessionClaim()
          && sessionId == request.auth.token.sessionId
          && isLiveSession(resource);
      }

      function isHeartbeat() {
        return request.resource.data.lastActiveAt == request.time
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['lastActiveAt']);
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
  }
}
